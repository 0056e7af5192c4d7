const { readFileSync } = require('node:fs');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

const sqliteWasmModule = new WebAssembly.Module(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')));
const canvasKitPromise = initCanvasKit();

/** Gives each test file its worker's Skia and SQLite, whose WebAssembly it would otherwise compile again. */
module.exports = class SharedLibraryEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { CanvasKit: await canvasKitPromise, sqliteWasmModule });
  }
};

/* eslint-disable @typescript-eslint/no-require-imports -- Metro evaluates a module at its first require. */
// Each of these libraries is large, and only one format needs it.
type WorkbookLibrary = typeof import('hucre');
type HtmlLibrary = typeof import('htmlparser2');

export const loadWorkbookLibrary = (): WorkbookLibrary => require('hucre') as WorkbookLibrary;

export const loadHtmlLibrary = (): HtmlLibrary => require('htmlparser2') as HtmlLibrary;

import type { SkCanvas } from '@shopify/react-native-skia';
import { encodeJpeg, rasterizeImage } from '@/services/stamp/imageCodec';
import type { Size, SkiaModule } from '@/types/graphics.types';
import { createRandom } from '../createRandom';

const SCENE_SIZE = { width: 300, height: 400 };

interface Brush {
  fillRect: (color: string, x: number, y: number, width: number, height: number) => void;
  fillCircle: (color: string, x: number, y: number, radius: number) => void;
  fillPath: (color: string, svgPath: string) => void;
}

const createBrush = ({ Skia }: SkiaModule, canvas: SkCanvas): Brush => {
  const paint = Skia.Paint();
  const selectColor = (color: string): typeof paint => {
    paint.setColor(Skia.Color(color));
    return paint;
  };
  return {
    fillRect: (color, x, y, width, height) => canvas.drawRect(Skia.XYWHRect(x, y, width, height), selectColor(color)),
    fillCircle: (color, x, y, radius) => canvas.drawCircle(x, y, radius, selectColor(color)),
    fillPath: (color, svgPath) => {
      const path = Skia.Path.MakeFromSVGString(svgPath);
      if (path) canvas.drawPath(path, selectColor(color));
    },
  };
};

const formatRgb = (...channels: number[]): string => `rgb(${channels.map(Math.round).join(',')})`;

const drawBackground = ({ fillRect, fillCircle, fillPath }: Brush, nextRandom: () => number): void => {
  const haze = nextRandom() * 50;
  for (let y = 0; y < 300; y += 4)
    fillRect(formatRgb(95 + haze + y / 3, 160 + haze / 2 + y / 5, 225 + y / 12), 0, y, 300, 5);
  for (const cloudY of [50, 130]) {
    const cloudX = nextRandom() * 240;
    for (let index = 0; index < 6; index += 1)
      fillCircle('#F4F8FB', cloudX + index * 10, cloudY + nextRandom() * 8, 8 + nextRandom() * 7);
  }
  for (let index = 0; index < 260; index += 1) {
    const x = nextRandom() * 300;
    const shade = nextRandom() * 45;
    fillCircle(
      formatRgb(35 + shade, 85 + shade, 40 + shade / 2),
      x,
      295 - nextRandom() * (55 + 30 * Math.sin(x / 30 + haze)),
      6 + nextRandom() * 8,
    );
  }
  fillRect('#7E9C4F', 0, 295, 300, 105);
  const houseX = nextRandom() * 200;
  fillRect('#EADFC8', houseX, 252, 92, 50);
  fillPath('#A8503A', `M${houseX - 7} 253l20 -26h66l20 26z`);
  for (const offset of [10, 38, 66]) fillRect('#4F6B7C', houseX + offset, 264, 15, 20);
  fillPath('#C9C6BD', 'M0 342L300 322V400H0z');
  fillPath('#66686C', 'M0 356L300 332V400H0z');
};

const drawPole = ({ fillRect, fillPath }: Brush, nextRandom: () => number): void => {
  const x = 120 + nextRandom() * 60;
  const top = 45 + nextRandom() * 35;
  const color = nextRandom() < 0.6 ? '#5E4430' : '#8F918D';
  for (const offset of [8, 26, 50]) {
    const y = top + offset;
    fillPath(
      '#22272B',
      `M0 ${y + 20}Q${x / 2} ${y + 34} ${x} ${y}Q${x + 70} ${y + 52} 300 ${y + 56}v1Q${x + 70} ${y + 53} ${x} ${y + 1}Q${x / 2} ${y + 35} 0 ${y + 21}z`,
    );
  }
  fillPath(color, `M${x - 4} ${top}h8L${x + 7} 338h-14z`);
  for (const offset of [10, 28]) fillRect(color, x - 26, top + offset, 52, 4);
  fillRect('#23282D', x - 3, top + 70, 16, 30);
  fillRect('#2B6CB0', x - 4, 262, 8, 11);
};

/** Returns a JPEG of a utility pole in a street. `seed` varies the layout and the colours. */
export const renderStreetScene = (skia: SkiaModule, size: Size, seed: number): Uint8Array => {
  const nextRandom = createRandom(seed);
  const image = rasterizeImage(skia, size, (canvas) => {
    canvas.scale(size.width / SCENE_SIZE.width, size.height / SCENE_SIZE.height);
    const brush = createBrush(skia, canvas);
    drawBackground(brush, nextRandom);
    drawPole(brush, nextRandom);
  });
  const jpeg = encodeJpeg(skia, image, 90);
  image.dispose();
  return jpeg;
};

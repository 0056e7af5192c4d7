import { PDFHexString, PDFName, type PDFDocument, type PDFObject } from '@cantoo/pdf-lib';
import type { Bounds, PageCanvas } from './createPageCanvas';
import { CELL_PADDING, PAGE_HEIGHT, PAGE_MARGIN, textStyles } from './pageStyles';

interface Link {
  /** The `anchorId` of a bookmark, which may be added later or never. */
  anchorId: string;
  bounds: Bounds;
  /** If set, the target's page number is printed at the right end of `bounds`, or this text if there is no target. */
  fallbackLabel?: string;
}

/** Collects bookmarks and links on the canvas's current page, and writes them once every page has been drawn. */
export interface Navigation {
  addBookmark: (title: string, anchorId?: string) => void;
  addLink: (link: Link) => void;
  writeLinks: (onItemEnd: () => Promise<void>) => Promise<void>;
  writeBookmarks: (onItemEnd: () => Promise<void>) => Promise<void>;
}

export const createNavigation = (document: PDFDocument, canvas: PageCanvas): Navigation => {
  const { context } = document;
  const bookmarks: { title: string; pageIndex: number }[] = [];
  const links: (Link & { pageIndex: number })[] = [];
  const pageIndexesByAnchor = new Map<string, number>();

  const buildDestination = (pageIndex: number): PDFObject =>
    context.obj([document.getPage(pageIndex).ref, 'XYZ', null, PAGE_HEIGHT, null]);

  const writeLink = ({ anchorId, bounds, fallbackLabel, pageIndex }: (typeof links)[number]): void => {
    const { x, y, width, height } = bounds;
    const targetIndex = pageIndexesByAnchor.get(anchorId);
    if (fallbackLabel !== undefined) {
      const label = targetIndex === undefined ? fallbackLabel : String(targetIndex + 1);
      const position = { x: x + width - CELL_PADDING, y: y + (height - textStyles.link.lineHeight) / 2 };
      canvas.selectPage(pageIndex);
      canvas.drawLines(canvas.layOutText(label, textStyles.link, width), position, 'right');
    }
    if (targetIndex === undefined) return;
    const annotation = context.obj({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: [PAGE_MARGIN + x, PAGE_HEIGHT - y - height, PAGE_MARGIN + x + width, PAGE_HEIGHT - y].map(Math.round),
      Border: [0, 0, 0],
      Dest: buildDestination(targetIndex),
    });
    document.getPage(pageIndex).node.addAnnot(context.register(annotation));
  };

  return {
    addBookmark: (title, anchorId) => {
      const pageIndex = canvas.getPageIndex();
      bookmarks.push({ title, pageIndex });
      if (anchorId !== undefined) pageIndexesByAnchor.set(anchorId, pageIndex);
    },
    addLink: (link) => void links.push({ ...link, pageIndex: canvas.getPageIndex() }),
    writeLinks: async (onItemEnd) => {
      for (const link of links) {
        writeLink(link);
        await onItemEnd();
      }
    },
    writeBookmarks: async (onItemEnd) => {
      const rootRef = context.nextRef();
      const items = bookmarks.map((bookmark) => ({ ...bookmark, ref: context.nextRef() }));
      for (const [index, { title, pageIndex, ref }] of items.entries()) {
        const siblings = { Prev: items[index - 1]?.ref, Next: items[index + 1]?.ref };
        const item = { Title: PDFHexString.fromText(title), Parent: rootRef, Dest: buildDestination(pageIndex) };
        context.assign(ref, context.obj({ ...item, ...siblings }));
        await onItemEnd();
      }
      const root = { Type: 'Outlines', First: items[0]?.ref, Last: items.at(-1)?.ref, Count: items.length };
      context.assign(rootRef, context.obj(root));
      document.catalog.set(PDFName.of('Outlines'), rootRef);
    },
  };
};

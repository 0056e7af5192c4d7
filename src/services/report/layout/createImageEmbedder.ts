import { PDFName, PDFStream, type PDFDocument, type PDFImage, type PDFRef } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';
import { findJpegSegments, SEGMENT_HEADER_BYTES, SEGMENT_TYPES } from '@/utils/jpegSegments';
import { ByteStream } from './ByteStream';

/** The segment's sequence number and the segment count follow its identifier. */
const PROFILE_OFFSET = SEGMENT_HEADER_BYTES + SEGMENT_TYPES.iccProfile.identifier.length + 2;
const COLOR_SPACE_OFFSET = 16;

/**
 * Returns the function that embeds a JPEG. PDF viewers ignore the ICC profile inside one, such as an iPhone's Display
 * P3, so an RGB profile that fits one segment becomes the image's colour space. Equal profiles are stored once.
 */
export const createImageEmbedder = (document: PDFDocument): ((jpeg: Uint8Array) => Promise<PDFImage>) => {
  const { context } = document;
  const profileRefs = new Map<string, PDFRef>();

  return async (jpeg) => {
    const image = await document.embedJpg(jpeg);
    await image.embed();
    const { dict } = context.lookup(image.ref, PDFStream);
    context.assign(image.ref, new ByteStream(dict, jpeg));
    const [segment, ...otherSegments] = findJpegSegments(jpeg, 'iccProfile');
    if (!segment || otherSegments.length > 0) return image;

    const profile = segment.subarray(PROFILE_OFFSET);
    const profileText = strFromU8(profile, true);
    if (!profileText.startsWith('RGB ', COLOR_SPACE_OFFSET)) return image;
    const profileRef = profileRefs.get(profileText) ?? context.register(context.stream(profile, { N: 3 }));
    profileRefs.set(profileText, profileRef);
    dict.set(PDFName.of('ColorSpace'), context.obj(['ICCBased', profileRef]));
    return image;
  };
};

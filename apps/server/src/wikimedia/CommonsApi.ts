import { MAX_PHOTO_BYTES, type PhotoCredit, type PhotoRequest } from '@tour-guide/contracts';
import { z } from 'zod';
import { buildPhotoCredit, imageMetadataSchema } from './buildPhotoCredit';
import { acceptEmptyArray, callActionApi } from './callActionApi';
import { createCachedLoader } from './createCachedLoader';
import type { Download, WikimediaClient } from './WikimediaClient';
import { hasErrorCode, WikimediaError } from './WikimediaError';

/** Wikimedia scales images only to its standard widths. These are the ones of use on a phone. */
const STANDARD_WIDTHS = [960, 500, 330, 250, 120];
const PHOTO_WIDTH = 960;
const THUMBNAIL_WIDTH = 330;
const MAX_DOWNLOAD_ATTEMPTS = 2;
const IMAGE_ORIGINS = ['https://upload.wikimedia.org', 'https://thumb.wikimedia.org'];
const RASTER_CONTENT_TYPE = /^image\/(jpeg|png|webp|gif)(;|$)/;
const IMAGE_INFO_CACHE_BYTES = 4_000_000;
const IMAGE_CACHE_BYTES = 48_000_000;

interface ImageInfo {
  scaledUrl: string;
  /** The standard widths at which the file can be downloaded, widest first. */
  widths: number[];
  credit: PhotoCredit;
}

const imageInfoSchema = z.object({
  width: z.number().default(Infinity),
  thumburl: z.url().optional(),
  descriptionurl: z.url({ protocol: /^https?$/ }).optional(),
  extmetadata: acceptEmptyArray(imageMetadataSchema).optional(),
});

const responseSchema = z.object({
  query: z.object({ pages: z.array(z.object({ imageinfo: z.array(imageInfoSchema).default([]) })) }),
});

/** Reads files of Wikimedia Commons through a Wikipedia's API, which serves them like its own. */
export class CommonsApi {
  private readonly loadImageInfo = createCachedLoader<ImageInfo | null>(IMAGE_INFO_CACHE_BYTES);
  private readonly loadImage = createCachedLoader<Download | null>(IMAGE_CACHE_BYTES);

  constructor(
    private readonly client: WikimediaClient,
    private readonly endpoint: string,
  ) {}

  /** Returns null when the file is missing, too narrow, not freely licensed or on a host that is not allowed. */
  async findCredit(fileName: string): Promise<PhotoCredit | null> {
    const imageInfo = await this.findImageInfo(fileName, PHOTO_WIDTH);
    return imageInfo?.credit ?? null;
  }

  /** Returns the widest image for `size` within MAX_PHOTO_BYTES, or null when there is none or it has no credit. */
  findImage(fileName: string, size?: PhotoRequest['size']): Promise<Download | null> {
    const maxWidth = size === 'thumbnail' ? THUMBNAIL_WIDTH : PHOTO_WIDTH;
    return this.loadImage(`${maxWidth}:${fileName}`, async () => {
      const { widths = [] } = (await this.findImageInfo(fileName, maxWidth)) ?? {};
      const candidateWidths = widths.filter((width) => width <= maxWidth).slice(0, MAX_DOWNLOAD_ATTEMPTS);
      for (const width of candidateWidths) {
        const imageInfo = await this.findImageInfo(fileName, width);
        if (!imageInfo) return null;
        try {
          return await this.downloadImage(new URL(imageInfo.scaledUrl));
        } catch (error) {
          if (!hasErrorCode(error, 'RESPONSE_TOO_LARGE')) throw error;
        }
      }
      return null;
    });
  }

  private findImageInfo(fileName: string, width: number): Promise<ImageInfo | null> {
    return this.loadImageInfo(`${width}:${fileName}`, () => this.requestImageInfo(fileName, width));
  }

  private async requestImageInfo(fileName: string, width: number): Promise<ImageInfo | null> {
    const { query } = await callActionApi(this.client, {
      endpoint: this.endpoint,
      parameters: {
        action: 'query',
        titles: `File:${fileName}`,
        redirects: '1',
        prop: 'imageinfo',
        iiprop: 'url|size|extmetadata',
        iiurlwidth: String(width),
        iiextmetadatafilter: Object.keys(imageMetadataSchema.shape).join('|'),
      },
      schema: responseSchema,
    });
    const file = query.pages.at(0)?.imageinfo.at(0);
    if (!file?.thumburl || !file.descriptionurl || !file.extmetadata) return null;
    if (![...IMAGE_ORIGINS, new URL(this.endpoint).origin].includes(new URL(file.thumburl).origin))
      return null;

    // From the file's own width on, `thumburl` is the original, whose download gets a 429 for ten minutes.
    const widths = STANDARD_WIDTHS.filter((standardWidth) => standardWidth < file.width);
    const credit = buildPhotoCredit(file.extmetadata, file.descriptionurl);
    return credit && widths.length > 0 ? { scaledUrl: file.thumburl, widths, credit } : null;
  }

  private async downloadImage(url: URL): Promise<Download> {
    const image = await this.client.downloadResource({ url, quota: 'images', maxBytes: MAX_PHOTO_BYTES });
    if (RASTER_CONTENT_TYPE.test(image.contentType)) return image;
    throw new WikimediaError('INVALID_RESPONSE', `Expected a raster image, received ${image.contentType}`);
  }
}

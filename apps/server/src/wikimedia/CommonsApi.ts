import { MAX_PHOTO_BYTES, type PhotoCredit } from '@tour-guide/contracts';
import { z } from 'zod';
import { buildPhotoCredit, imageMetadataSchema } from './buildPhotoCredit';
import { acceptEmptyArray, callActionApi } from './callActionApi';
import { createCachedLoader } from './createCachedLoader';
import type { Download, WikimediaClient } from './WikimediaClient';
import { hasErrorCode, WikimediaError } from './WikimediaError';

/** Wikimedia renders thumbnails only at standard widths. The second is for images that exceed the size limit. */
const THUMBNAIL_WIDTHS = [960, 500];
const IMAGE_ORIGINS = ['https://upload.wikimedia.org', 'https://thumb.wikimedia.org'];
const RASTER_CONTENT_TYPE = /^image\/(jpeg|png|webp|gif)(;|$)/;
const THUMBNAIL_CACHE_BYTES = 4_000_000;
const IMAGE_CACHE_BYTES = 48_000_000;

interface Thumbnail {
  url: string;
  credit: PhotoCredit;
}

const imageInfoSchema = z.object({
  thumburl: z.url().optional(),
  descriptionurl: z.url({ protocol: /^https?$/ }).optional(),
  extmetadata: acceptEmptyArray(imageMetadataSchema).optional(),
});

const responseSchema = z.object({
  query: z.object({ pages: z.array(z.object({ imageinfo: z.array(imageInfoSchema).default([]) })) }),
});

/** Reads files of Wikimedia Commons through a Wikipedia's API, which serves them like its own. */
export class CommonsApi {
  private readonly loadThumbnail = createCachedLoader<Thumbnail | null>(THUMBNAIL_CACHE_BYTES);
  private readonly loadImage = createCachedLoader<Download | null>(IMAGE_CACHE_BYTES);
  private readonly client: WikimediaClient;
  private readonly endpoint: string;

  constructor(client: WikimediaClient, endpoint: string) {
    this.client = client;
    this.endpoint = endpoint;
  }

  /** Returns null when the file is missing, is not freely licensed or is on a host that is not allowed. */
  async findCredit(fileName: string): Promise<PhotoCredit | null> {
    const thumbnail = await this.findThumbnail(fileName, THUMBNAIL_WIDTHS[0]);
    return thumbnail?.credit ?? null;
  }

  /** Returns the widest thumbnail within MAX_PHOTO_BYTES, or null when there is none or it has no credit. */
  findImage(fileName: string): Promise<Download | null> {
    return this.loadImage(fileName, async () => {
      for (const width of THUMBNAIL_WIDTHS) {
        const thumbnail = await this.findThumbnail(fileName, width);
        if (!thumbnail) return null;
        try {
          return await this.downloadImage(new URL(thumbnail.url));
        } catch (error) {
          if (!hasErrorCode(error, 'RESPONSE_TOO_LARGE')) throw error;
        }
      }
      return null;
    });
  }

  private findThumbnail(fileName: string, width: number): Promise<Thumbnail | null> {
    return this.loadThumbnail(`${width}:${fileName}`, () => this.requestThumbnail(fileName, width));
  }

  private async requestThumbnail(fileName: string, width: number): Promise<Thumbnail | null> {
    const { query } = await callActionApi(this.client, {
      endpoint: this.endpoint,
      parameters: {
        action: 'query',
        titles: `File:${fileName}`,
        redirects: '1',
        prop: 'imageinfo',
        iiprop: 'url|extmetadata',
        iiurlwidth: String(width),
        iiextmetadatafilter: Object.keys(imageMetadataSchema.shape).join('|'),
      },
      schema: responseSchema,
    });
    const { thumburl, descriptionurl, extmetadata } = query.pages.at(0)?.imageinfo.at(0) ?? {};
    if (!thumburl || !descriptionurl || !extmetadata) return null;

    const allowedOrigins = [...IMAGE_ORIGINS, new URL(this.endpoint).origin];
    const credit = buildPhotoCredit(extmetadata, descriptionurl);
    return credit && allowedOrigins.includes(new URL(thumburl).origin) ? { url: thumburl, credit } : null;
  }

  private async downloadImage(url: URL): Promise<Download> {
    const image = await this.client.downloadResource({ url, quota: 'images', maxBytes: MAX_PHOTO_BYTES });
    if (RASTER_CONTENT_TYPE.test(image.contentType)) return image;
    throw new WikimediaError('INVALID_RESPONSE', `Expected a raster image, received ${image.contentType}`);
  }
}

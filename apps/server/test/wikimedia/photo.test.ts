import { expect, onTestFinished, test } from 'vitest';
import { createDetailsApp } from '../support/wikimedia/createTestWikimedia';
import { startWikimediaServer, THUMBNAIL_BYTES } from '../support/wikimedia/startWikimediaServer';
import { createClaim, createStringValue, type ImageFixture } from '../support/wikimedia/wikimediaFixtures';

function createPhotoApp({ fileName = 'Front view.jpg', ...image }: Partial<ImageFixture> = {}) {
  return createDetailsApp({
    record: { wikidataId: 'Q1' },
    entities: [{ id: 'Q1', claims: { P18: [createClaim(createStringValue(fileName))] } }],
    images: [{ fileName, ...image }],
  });
}

test.each(['osm:w1', 'wikidata:Q1'])('serves the image of %s', async (id) => {
  const { postPhoto } = await createPhotoApp();

  const response = await postPhoto(id);

  expect(response.headers['content-type']).toBe('image/gif');
  expect(response.rawPayload).toEqual(THUMBNAIL_BYTES);
});

test('needs only one download once the details are loaded', async () => {
  const { getDetails, postPhoto, server } = await createPhotoApp();

  await getDetails();
  await postPhoto();
  await postPhoto();

  expect(server.requests.map(({ site }) => site)).toEqual(['wikidata', 'en', 'thumbnail']);
});

test('credits the author, the license and the file page', async () => {
  const { getDetails } = await createPhotoApp({ artistHtml: 'Uploader', license: 'CC BY 2.0' });

  expect((await getDetails()).photo).toEqual({
    author: 'Uploader',
    license: 'CC BY 2.0',
    pageUrl: 'https://commons.wikimedia.org/wiki/File:Front_view.jpg',
  });
});

test.each([
  ['<a href="//commons.wikimedia.org/wiki/User:A">Studio A &amp; B</a>', 'Studio A & B'],
  ['Unknown author<span style="display: none;">Unknown author</span>', 'Unknown author'],
  ['<ul><li>Original: A</li>\n<li>Edit: <b>B</b></li></ul>', 'Original: A Edit: B'],
  ['<style>p{color:red}</style><p>Caf&#233;</p><img src="a.png" alt="icon">', 'Café'],
  ['', 'Wikimedia Commons'],
])('converts the author %j to plain text', async (artistHtml, expectedAuthor) => {
  const { getDetails } = await createPhotoApp({ artistHtml });

  expect((await getDetails()).photo.author).toBe(expectedAuthor);
});

test.each(['CC0', 'Public domain', 'CC BY-SA 3.0 de', 'GFDL', 'FAL'])(
  'accepts the license %s',
  async (license) => {
    const { getDetails } = await createPhotoApp({ license });

    expect((await getDetails()).photo).toMatchObject({ license });
  },
);

test.each([
  { license: 'Fair use' },
  { license: 'CC BY-NC-SA 2.0' },
  { license: 'CC BY-ND 4.0' },
  { license: '' },
  { fileName: 'Floor plan.svg' },
  { width: 120 },
])('neither credits nor serves an image with %j', async (image) => {
  const { getDetails, postPhoto } = await createPhotoApp(image);

  expect(await getDetails()).toMatchObject({ photo: null, isPartial: false });
  expect((await postPhoto()).statusCode).toBe(404);
});

test("credits the local article's image in every language when the item has none", async () => {
  const { getDetails } = await createDetailsApp({
    record: { wikidataId: 'Q1' },
    entities: [{ id: 'Q1' }],
    pages: [
      { language: 'it', title: 'Pantheon', extract: 'Un tempio.', wikidataId: 'Q1', imageFileName: 'A.jpg' },
      { language: 'de', title: 'Pantheon', extract: 'Ein Tempel.', wikidataId: 'Q1', imageFileName: 'B.jpg' },
    ],
    images: [{ fileName: 'A.jpg' }, { fileName: 'B.jpg' }],
  });

  const { photo } = await getDetails({ language: 'de' });

  expect(photo.pageUrl).toBe('https://commons.wikimedia.org/wiki/File:A.jpg');
});

test.each([
  [961, undefined, '960'],
  [960, undefined, '500'],
  [394, undefined, '330'],
  [121, undefined, '120'],
  [4_000, 'thumbnail', '330'],
  [300, 'thumbnail', '250'],
] as const)('downloads a file of %i pixels with size %s at %s pixels', async (width, size, expectedWidth) => {
  const { wikimedia, server } = await createPhotoApp({ width });

  await wikimedia.commons.findImage('Front view.jpg', size);

  const downloads = server.requests.filter(({ site }) => site === 'thumbnail');
  expect(downloads.map(({ parameters }) => parameters.width)).toEqual([expectedWidth]);
});

test('serves the narrower thumbnail when the wider one exceeds 1 MB', async () => {
  const { postPhoto } = await createPhotoApp({ byteLengths: { 960: 1_000_001, 500: 300_000 } });

  expect((await postPhoto()).rawPayload).toHaveLength(300_000);
});

test('answers 404 when every thumbnail exceeds 1 MB', async () => {
  const { postPhoto } = await createPhotoApp({ byteLengths: { 960: 3_000_000, 500: 1_000_001 } });

  expect((await postPhoto()).statusCode).toBe(404);
});

test.each(['image/svg+xml', 'text/html'])('does not pass on a thumbnail of type %s', async (contentType) => {
  const { postPhoto } = await createPhotoApp({ contentType });

  expect((await postPhoto()).statusCode).toBe(503);
});

test('does not download from an origin that is not allowed', async () => {
  const otherServer = await startWikimediaServer();
  onTestFinished(otherServer.close);
  const { postPhoto } = await createPhotoApp({ thumbnailUrl: `${otherServer.origin}/thumbnail` });

  expect((await postPhoto()).statusCode).toBe(404);
  expect(otherServer.requests).toEqual([]);
});

test('answers 503 when the image host fails', async () => {
  const { postPhoto, server } = await createPhotoApp();
  server.setInterceptor(({ site }) => (site === 'thumbnail' ? 'server-error' : undefined));

  expect((await postPhoto()).json().error.code).toBe('unavailable');
});

test('keeps calling the API after a 429 from the image host', async () => {
  const { postPhoto, postDetails, server } = await createPhotoApp();
  server.setInterceptor(({ site }) => (site === 'thumbnail' ? 'rate-limit' : undefined));
  await postPhoto();

  await postDetails({ id: 'wikidata:Q2' });

  expect(server.requests.at(-1)?.parameters.ids).toBe('Q2');
});

test('answers 404 for an unknown id', async () => {
  const { postPhoto } = await createPhotoApp();

  expect((await postPhoto('osm:n999')).statusCode).toBe(404);
});

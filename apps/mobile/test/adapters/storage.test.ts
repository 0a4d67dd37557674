import '../support/native/installNativeMocks';
import { File } from 'expo-file-system';
import { createDeviceServices } from '../../src/adapters/device/createDeviceServices';
import { flushNativeEvents } from '../support/native/NativeModuleMock';
import { nativeStorage } from '../support/native/nativeStorage';

describe('storageService', () => {
  test('reads what an earlier launch wrote', async () => {
    await createDeviceServices().storageService.setItem('tour:1', '清水寺');

    const { storageService } = createDeviceServices();
    const entries = storageService.multiGet(await storageService.getAllKeys());
    await flushNativeEvents();

    expect(await entries).toEqual([['tour:1', '清水寺']]);
  });

  test('accepts an empty list of keys to remove', async () => {
    await expect(createDeviceServices().storageService.multiRemove([])).resolves.toBeUndefined();
  });

  test('rejects a write when storage is full', async () => {
    nativeStorage.isFull = true;

    await expect(createDeviceServices().storageService.setItem('tour:1', '{}')).rejects.toThrow(
      'disk is full',
    );
  });
});

describe('photoFileService', () => {
  async function writePhotos(fileNames: string[]) {
    const service = createDeviceServices().photoFileService;
    await service.deleteAllPhotos();
    for (const fileName of fileNames)
      await service.writePhoto(fileName, { mediaType: 'image/jpeg', base64: '/9j/' });
    return { service, files: fileNames.map((fileName) => new File(service.getPhotoUri(fileName))) };
  }

  test('writes the decoded bytes', async () => {
    const { files } = await writePhotos(['first.jpg']);

    expect([...files[0].bytesSync()]).toEqual([0xff, 0xd8, 0xff]);
  });

  test('deletes only the named photo', async () => {
    const { service, files } = await writePhotos(['first.jpg', 'second.jpg']);

    await service.deletePhoto('first.jpg');

    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });

  test('deletes all photos', async () => {
    const { service, files } = await writePhotos(['first.jpg', 'second.jpg']);

    await service.deleteAllPhotos();

    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });

  test('resolves when the photo to delete does not exist', async () => {
    const { service } = await writePhotos([]);

    await expect(service.deletePhoto('first.jpg')).resolves.toBeUndefined();
  });
});

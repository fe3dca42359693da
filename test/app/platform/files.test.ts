import {bootPhone} from './nativeSide';

const file = {uri: 'content://downloads/7', name: 'Tour #2.gpx', size: 3};

const setUp = () => {
  const fetchFile = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue(new Response(new Uint8Array([0xff, 0xfe, 0x3c])));
  const {ports, native} = bootPhone('ios');
  const picker = native.RNDocumentPicker;
  picker.pick.mockResolvedValue([{...file}]);
  picker.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/upload'},
  ]);
  return {files: ports.files, picker, fetchFile};
};

afterEach(() => global.fetch.mockRestore());

test('any file can be picked, and its bytes are read unchanged from a local copy', async () => {
  const {files, picker, fetchFile} = setUp();
  const {name, bytes} = await files.pick();
  expect([name, ...new Uint8Array(bytes)]).toEqual([
    file.name,
    0xff,
    0xfe,
    0x3c,
  ]);
  expect(picker.pick.mock.calls[0][0].type).toEqual(['public.item']);
  expect(fetchFile).toHaveBeenCalledWith('file:///cache/upload');
});

test('cancelling gives null, and any other failure rejects', async () => {
  const {files, picker} = setUp();
  picker.pick
    .mockRejectedValueOnce({code: 'OPERATION_CANCELED'})
    .mockRejectedValueOnce(new Error('No picker'));
  expect(await files.pick()).toBeNull();
  await expect(files.pick()).rejects.toThrow('No picker');
});

test('a failed copy, which the library resolves, names the file', async () => {
  const {files, picker} = setUp();
  picker.keepLocalCopy.mockResolvedValue([{status: 'error'}]);
  await expect(files.pick()).rejects.toThrow('Tour #2.gpx could not be read');
});

test('a huge file is refused before it is copied', async () => {
  const {files, picker} = setUp();
  picker.pick.mockResolvedValue([{...file, size: 2e9}]);
  await expect(files.pick()).rejects.toThrow('is larger than');
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
});

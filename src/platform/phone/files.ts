import type * as Picker from '@react-native-documents/picker';
import type {Files} from '../ports';

type FileParts = {
  picker: typeof Picker;
  fetchFile: (uri: string) => Promise<Response>;
  openLink: (url: string) => Promise<void>;
};

/** A file is read whole, and a video picked by mistake would use up the phone's memory. */
const MAX_MEGABYTES = 50;

const chooseFile = async (
  picker: typeof Picker,
): Promise<Picker.DocumentPickerResponse | null> => {
  try {
    // GPX has no dependable type, so a filter would grey out good files.
    const [file] = await picker.pick({type: picker.types.allFiles});
    return file;
  } catch (error) {
    if (
      picker.isErrorWithCode(error) &&
      error.code === picker.errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};

export const createFiles = ({
  picker,
  fetchFile,
  openLink,
}: FileParts): Files => ({
  async pick() {
    const file = await chooseFile(picker);
    if (!file) {
      return null;
    }
    const name = file.name ?? 'Untitled';
    if ((file.size ?? 0) > MAX_MEGABYTES * 2 ** 20) {
      throw new Error(`${name} is larger than ${MAX_MEGABYTES} MB.`);
    }
    const [copy] = await picker.keepLocalCopy({
      // The file's own name could hold characters that a file: address cannot.
      files: [{uri: file.uri, fileName: 'upload'}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(
        `${name} could not be read. Save it on this phone and choose it again.`,
      );
    }
    return {name, bytes: await (await fetchFile(copy.localUri)).arrayBuffer()};
  },
  download: openLink,
});

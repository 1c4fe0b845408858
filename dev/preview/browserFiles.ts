import type {
  FileSystem,
  OutgoingFile,
  PickedFile,
  TransferResult,
} from '../../src/services/types';

export const downloadFile = async (
  fileSystem: FileSystem,
  {path, name, mimeType}: OutgoingFile,
): Promise<TransferResult> => {
  const bytes = Uint8Array.from(
    atob(await fileSystem.readFile(path)),
    character => character.charCodeAt(0),
  );
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'completed';
};

const openFileChooser = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

const readBase64 = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

export const chooseFile = async (
  fileSystem: FileSystem,
): Promise<PickedFile | null> => {
  const file = await openFileChooser();
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    size: file.size,
    createLocalCopy: async () => {
      const path = `${fileSystem.cacheDirectory}/picked/${file.name}`;
      await fileSystem.writeFile(path, await readBase64(file));
      return path;
    },
  };
};

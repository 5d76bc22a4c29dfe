/** A double of expo-image-manipulator whose saved `base64` is the JSON of what it was asked to do. */

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function createContext(uri: string, operations: object[]) {
  return {
    crop: (crop: object) => createContext(uri, [...operations, { crop }]),
    resize: (resize: object) => createContext(uri, [...operations, { resize }]),
    renderAsync: async () => ({
      saveAsync: async ({ format = SaveFormat.JPEG, base64 = false }) => ({
        base64: base64 ? btoa(JSON.stringify({ uri, operations, format })) : undefined,
      }),
    }),
  };
}

export const ImageManipulator = { manipulate: (uri: string) => createContext(uri, []) };

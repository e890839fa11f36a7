export const pickZip = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.zip,application/zip';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve(
        file && {
          size: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
          async release() {},
        },
      );
    });
    input.click();
  });

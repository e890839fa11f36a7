/** In a browser, sharing is a download. */
export async function shareFile({ uri, name }) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return 'done';
}

export const needsSaveToFiles = () => false;

export const saveToFiles = shareFile;

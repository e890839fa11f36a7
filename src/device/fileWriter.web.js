export const writeFile = async (name, bytes) =>
  URL.createObjectURL(new File([bytes], name));

/** A page's files go when it closes, so an earlier launch has left none. */
export async function clearFiles() {}

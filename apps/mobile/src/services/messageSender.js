/** Creates the sender of one contact form, which holds the ids of its failed attempts. */
export function createMessageSender({ api, device }) {
  const idsByContent = new Map();

  // A failed attempt may have been stored, and the server ignores the content of a repeated id.
  // Unchanged content therefore keeps its id, and edited content gets a new one.
  function getMessageId(message) {
    const content = JSON.stringify(message);
    if (!idsByContent.has(content)) idsByContent.set(content, device.createUuid());
    return idsByContent.get(content);
  }

  /** Uploads the photo of `message`, then resolves to the result of `postMessage(requestBody)`. */
  async function sendMessage(message, postMessage) {
    const { photoFileName, subject, body } = message;
    const requestBody = { id: getMessageId(message), subject, body };
    if (photoFileName) {
      const { photoKey } = await api.uploadPhoto(device.photoFiles.getUploadPart(photoFileName));
      requestBody.photoKey = photoKey;
    }
    const result = await postMessage(requestBody);
    idsByContent.clear();
    return result;
  }

  return { sendMessage };
}

import { once } from 'node:events';
import net from 'node:net';

const FILE_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="course"\r\n\r\n';
export const UPLOAD_END = '\r\n--b--\r\n';

/**
 * Sends the start of a course file's upload, and returns its socket once the server has accepted
 * the request. The caller writes `fileByteCount` bytes and `UPLOAD_END`.
 */
export async function startUpload({ url }, club, fileByteCount) {
  const socket = net.connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  const headers = [
    `POST /clubs/${club.id}/course-previews HTTP/1.1`,
    'Host: localhost',
    `Authorization: Bearer ${club.admin.token}`,
    'Accept-Encoding: gzip',
    'Content-Type: multipart/form-data; boundary=b',
    `Content-Length: ${FILE_HEADER.length + fileByteCount + UPLOAD_END.length}`,
    'Expect: 100-continue',
  ];
  socket.write(`${headers.join('\r\n')}\r\n\r\n`);
  await once(socket, 'data');
  socket.write(FILE_HEADER);
  return socket;
}

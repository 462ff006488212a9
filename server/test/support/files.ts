export * from '../../../demo/kit/uploads';

/** The whole response to asking for a file's bytes. */
export const download = (member, id, headers) =>
  member.send('GET', `/files/${id}/content`, undefined, headers);

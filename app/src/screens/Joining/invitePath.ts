export const invitePath = ({ token = '', server }: { token?: string; server?: string }) =>
  `/invite?token=${encodeURIComponent(token)}${server ? `&server=${encodeURIComponent(server)}` : ''}`;

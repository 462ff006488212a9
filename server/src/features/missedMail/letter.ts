const MAX_LINES = 20;

/** It leaves the company's server, so it says who and where, and nothing that anyone wrote. */
export function composeMail(titles: string[], publicUrl: string) {
  const counts = new Map<string, number>();
  for (const title of titles) counts.set(title, (counts.get(title) ?? 0) + 1);
  const lines = [...counts].map(([title, count]) => `- ${title}${count > 1 ? ` (${count})` : ''}`);
  const rest = lines.splice(MAX_LINES).length;
  if (rest > 0) lines.push(`- and ${rest} more`);
  return {
    subject: 'Waiting for you in Groupware',
    text: [
      'While you were away:',
      lines.join('\n'),
      `Open Groupware: ${publicUrl}/app/`,
      'To stop these mails, switch off “Mail me what I miss” under More.\n',
    ].join('\n\n'),
  };
}

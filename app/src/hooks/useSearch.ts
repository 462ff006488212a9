import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** What is typed in a search box, and the query that follows it after a pause. */
export function useSearch() {
  const [text, setText] = useState('');
  const [q, setQ] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, q };
}

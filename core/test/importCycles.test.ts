import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { filesIn } from '../../scripts/files';

// ESLint's rule against cycles passes over `import type`.

function importGraph(folder) {
  const files = new Set(filesIn(folder).filter((file) => /\.tsx?$/.test(file)));
  const importsOf = (file) =>
    ts
      .preProcessFile(readFileSync(file, 'utf8'))
      .importedFiles.map(({ fileName }) => fileName)
      .filter((name) => name.startsWith('.'))
      .flatMap((name) =>
        ['.ts', '.tsx', '/index.ts'].map((ending) => join(join(dirname(file), name) + ending)),
      )
      .filter((candidate) => files.has(candidate));
  return new Map([...files].map((file) => [file, importsOf(file)]));
}

function cyclesIn(graph) {
  const cycles = [];
  const seen = new Set();
  function visit(file, trail) {
    if (trail.includes(file)) cycles.push(trail.slice(trail.indexOf(file)).join(' → '));
    if (seen.has(file)) return;
    seen.add(file);
    for (const next of graph.get(file)) visit(next, [...trail, file]);
  }
  for (const file of graph.keys()) visit(file, []);
  return cycles;
}

test.each(['core/src', 'server/src', 'app/src'])('no imports in %s form a cycle', (folder) => {
  const graph = importGraph(folder);
  expect([...graph.values()].flat().length).toBeGreaterThan(graph.size);
  expect(cyclesIn(graph)).toEqual([]);
});

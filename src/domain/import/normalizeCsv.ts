const quoteCell = (cell: string): string => `"${cell.replace(/"/g, '""')}"`;

/**
 * Rewrites three forms that papaparse misreads: mixed line ends, a space before
 * a quoted cell, and a partly quoted cell such as `"Greetings" from Bath`. The
 * content of quoted cells is left unchanged.
 */
export const normalizeCsv = (text: string, delimiter: string): string => {
  const cellStart = `(^|[${delimiter}]) *`;
  const cellEnd = `(?=[${delimiter}]|$)`;
  const plainText = `[^"${delimiter}\\r\\n]*`;
  const quotedCell = `("[^"]*(?:""[^"]*)*") *${cellEnd}`;
  const partlyQuotedCell = `("${plainText}"${plainText})${cellEnd}`;
  const pattern = new RegExp(
    `${cellStart}(?:${quotedCell}|${partlyQuotedCell})|\\r\\n?`,
    'gm',
  );

  return text.replace(
    pattern,
    (_match, prefix: string, quoted?: string, partlyQuoted?: string) => {
      if (partlyQuoted) {
        return prefix + quoteCell(partlyQuoted);
      }
      return quoted ? prefix + quoted : '\n';
    },
  );
};

const WORDS_PER_MINUTE = 200;

export function estimateReadingMinutes(markdown: string): number {
  return Math.ceil(markdown.split(/\s+/).length / WORDS_PER_MINUTE);
}

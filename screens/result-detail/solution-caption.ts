import type { SolutionDetail } from '@/engine/protocol';
import { formatDecimalText, type Notation } from '@/lib/formatting/notation';

/** Returns the decimal and the multiplicity of a solution, or an empty string when it has neither. */
export function formatSolutionCaption(
  { approx, isApproximate, multiplicity }: SolutionDetail,
  notation: Notation,
  decimalSign: string,
): string {
  const decimal = approx && formatDecimalCaption(approx.text, notation, decimalSign);
  return [isApproximate ? 'approx' : decimal, multiplicity > 1 && `Multiplicity ${multiplicity}`]
    .filter(Boolean)
    .join(' · ');
}

/** `text` is a decimal, or a system's solution such as `[x=0.5,y=2]`. */
function formatDecimalCaption(text: string, notation: Notation, decimalSign: string): string {
  const decimal = formatDecimalText(text, notation);
  if (!decimal.includes('=')) return `${decimalSign} ${decimal}`;
  return decimal.slice(1, -1).replaceAll('=', ` ${decimalSign} `).replaceAll(',', ', ');
}

import { CATALOGUE } from '@/constants/catalogue/catalogue';
import type { CatalogueEntry, CatalogueSection } from '@/constants/catalogue/entries';

/** Returns the sections of every tab, reduced to the entries that contain each word of `query`. */
export function searchCatalogue(query: string): CatalogueSection[] {
  const words = query.trim().toLowerCase().split(/\s+/);
  const sections = Object.values(CATALOGUE).flatMap((tab) => tab.sections);

  function containsWords(text: string): boolean {
    return words.every((word) => text.toLowerCase().includes(word));
  }

  function isMatch({ signature, description, keywords = [] }: CatalogueEntry): boolean {
    return containsWords([signature, description, ...keywords].join(' '));
  }

  return sections.flatMap((section) => {
    const entries = section.entries.filter(isMatch);
    if (entries.length > 0) return { ...section, entries };
    return containsWords(section.title) ? section : [];
  });
}

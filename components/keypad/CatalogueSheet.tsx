import { Fragment, memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/controls/ChipRow';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { SectionLabel } from '@/components/list/SectionLabel';
import { TemplateGlyph } from '@/components/math/TemplateGlyph';
import { Sheet } from '@/components/modal/Sheet';
import { CATALOGUE_LETTERS } from '@/constants/catalogue/basic-sections';
import { CATALOGUE } from '@/constants/catalogue/catalogue';
import type { CatalogueEntry } from '@/constants/catalogue/entries';
import type { MathTab } from '@/constants/keypad/tabs';

import { NameChip } from './NameChip';
import { searchCatalogue } from './search-catalogue';

interface CatalogueSheetProps {
  tab: MathTab;
  onInsert: (template: string) => void;
  onClose: () => void;
}

export function CatalogueSheet({ tab, onInsert, onClose }: CatalogueSheetProps) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const searchField = (
    <SearchField
      value={query}
      placeholder="Search all functions"

      onChangeText={setQuery}
    />
  );
  return (
    <Sheet isTall title={CATALOGUE[tab].title} toolbar={searchField} onClose={onClose}>
      {tab === 'basic' && deferredQuery === '' && (
        <ChipRow>
          {CATALOGUE_LETTERS.map((letter) => (
            <NameChip key={letter} name={letter} onPress={() => onInsert(letter)} />
          ))}
        </ChipRow>
      )}
      <CatalogueSections tab={tab} query={deferredQuery} onInsert={onInsert} />
    </Sheet>
  );
}

interface CatalogueSectionsProps extends Omit<CatalogueSheetProps, 'onClose'> {
  query: string;
}

const CatalogueSections = memo(function CatalogueSections({ tab, query, onInsert }: CatalogueSectionsProps) {
  const sections = query === '' ? CATALOGUE[tab].sections : searchCatalogue(query);
  if (sections.length === 0) {
    return (
      <EmptyView
        icon="search-outline"
        title={`No matches for “${query}”`}
        hint="Try a name, such as gcd, or a word, such as prime."
      />
    );
  }
  return sections.map(({ title, entries }) => (
    <Fragment key={title}>
      <SectionLabel label={title} />
      <ListGroup hasInsetDividers={false}>
        {entries.map((entry) => (
          <CatalogueRow key={entry.signature} entry={entry} onPress={() => onInsert(entry.template)} />
        ))}
      </ListGroup>
    </Fragment>
  ));
});

function CatalogueRow({ entry, onPress }: { entry: CatalogueEntry; onPress: () => void }) {
  const [name] = entry.signature.split('(');
  const glyph = (
    <View style={styles.glyph}>
      <TemplateGlyph latex={entry.latex} size={17} maxWidth={38} maxHeight={30} color="tintForeground" />
    </View>
  );
  return (
    <ListRow
      icon={glyph}
      title={name}
      titleSuffix={entry.signature.slice(name.length)}
      caption={entry.description}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  glyph: { width: 52, height: 42, alignItems: 'center', justifyContent: 'center' },
});

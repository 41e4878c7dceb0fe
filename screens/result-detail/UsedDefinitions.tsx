import { useMemo } from 'react';
import { View } from 'react-native';

import { RowMath } from '@/components/math/RowMath';
import { AppText } from '@/components/primitives/AppText';
import { collectUsedDefinitions } from '@/lib/definitions/dependencies';
import { formatDefinitionLatex, formatDefinitionSpeech } from '@/lib/definitions/display';
import { groupLatexDigits } from '@/lib/formatting/notation';
import type { DetailCalculation } from '@/stores/result-detail-store';

const MAX_LISTED_COUNT = 4;

/** The definitions that the input uses, `Ans` included, with the bodies that they had in this calculation. */
export function UsedDefinitions({ input, definitions }: Pick<DetailCalculation, 'input' | 'definitions'>) {
  const usedDefinitions = useMemo(() => collectUsedDefinitions(input, definitions), [input, definitions]);
  const unlistedCount = usedDefinitions.length - MAX_LISTED_COUNT;
  return (
    <>
      {usedDefinitions.slice(0, MAX_LISTED_COUNT).map((definition, index) => {
        const conjunction = index === 0 ? 'where' : 'and';
        const latex = groupLatexDigits(formatDefinitionLatex(definition, definitions));
        return (
          <View
            key={definition.name}
            accessible
            accessibilityLabel={`${conjunction} ${formatDefinitionSpeech(definition, definitions)}`}
          >
            <RowMath latex={`\\text{${conjunction} }${latex}`} size={16} color="displaySecondary" />
          </View>
        );
      })}
      {unlistedCount > 0 && (
        <AppText variant="bodySmall" color="displaySecondary">
          and {unlistedCount} more
        </AppText>
      )}
    </>
  );
}

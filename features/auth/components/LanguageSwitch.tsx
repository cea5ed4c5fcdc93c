import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { chooseLanguage, useCommonStrings, useLanguage } from '@/lib/i18n';
import { radius, space } from '@/lib/theme';
import { LANGUAGE_NAMES, languageSchema } from '@domain/language';

export function LanguageSwitch(): ReactNode {
  const t = useCommonStrings();
  const current = useLanguage();
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('language')} style={styles.row}>
      {languageSchema.options.map((language) => {
        const chosen = language === current;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={chosen}
            feedback="glow"
            onPress={() => chooseLanguage(language)}
            style={styles.option}
          >
            <Text weight={chosen ? 'bold' : 'regular'} color={chosen ? 'onNavy' : 'onNavyMuted'}>
              {LANGUAGE_NAMES[language]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  option: { padding: space.md, borderRadius: radius.card },
});

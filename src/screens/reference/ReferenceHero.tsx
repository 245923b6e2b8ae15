import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';

interface ReferenceHeroProps {
  label: string;
  /** A string is set as a large title. */
  headline: ReactNode;
  caption: string;
  /** Between the headline and the caption, such as a progress bar. */
  children?: ReactNode;
}

/** What a topic's figures mean for the user. */
export function ReferenceHero({ label, headline, caption, children }: ReferenceHeroProps): ReactNode {
  return (
    <HeroCard>
      <Text color="onPrimary" maxScale={1.5}>
        {label}
      </Text>
      {typeof headline === 'string' ? (
        <Text variant="largeTitle" color="onPrimary" style={styles.headline}>
          {headline}
        </Text>
      ) : (
        headline
      )}
      {children}
      <Text variant="caption" color="onPrimary" maxScale={1.5} style={styles.caption}>
        {caption}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  headline: { marginBottom: 2 },
  caption: { marginTop: 2 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { ValueRow } from '../../components/ValueRow';
import { createStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

interface TierRowProps {
  label: string;
  value: string;
  /** Set on the tier that applies to the user. */
  ownTierNote?: string;
}

/** One step of a statutory scale. */
export function TierRow({ label, value, ownTierNote }: TierRowProps): ReactNode {
  const styles = useStyles();
  if (ownTierNote === undefined) {
    return <ValueRow label={label} value={value} />;
  }
  return (
    <View style={styles.ownTier}>
      <ListRow
        testID="own-tier"
        title={label}
        titleColor="indigo"
        subtitle={ownTierNote}
        value={value}
        valueColor="indigo"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ownTier: {
    marginHorizontal: -10,
    marginVertical: 2,
    paddingHorizontal: 10,
    borderRadius: RADII.button - 2,
    backgroundColor: colors.indigo.tint,
  },
}));

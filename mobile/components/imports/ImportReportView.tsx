import { IMPORT_OUTCOMES } from '@debei/core/import-reasons';
import type { ImportReport } from '@debei/core/schemas/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme/tokens';
import { ImportLineRow } from './ImportLineRow';
import { OutcomeTile } from './OutcomeTile';
import { Remarks } from './Remarks';

const LINES_AT_A_TIME = 50;

export function ImportReportView({ report: { counts, remarks, lines } }: { report: ImportReport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const outcomes = IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0);
  // Refused rows are the ones that need a curator, so they show first.
  const [{ outcome, limit }, setView] = useState({
    outcome: counts.refused > 0 ? 'refused' : (outcomes[0] ?? 'created'),
    limit: LINES_AT_A_TIME,
  });
  const listed = lines.filter((line) => line.outcome === outcome);
  const unlisted = counts[outcome] - listed.length;

  return (
    <>
      <Remarks remarks={remarks} />
      <View role="radiogroup" aria-label={t('imports.rowsByOutcome')} style={styles.tiles}>
        {outcomes.map((each) => (
          <OutcomeTile
            key={each}
            outcome={each}
            count={counts[each]}
            selected={each === outcome}
            onPress={() => setView({ outcome: each, limit: LINES_AT_A_TIME })}
          />
        ))}
      </View>
      <SectionHeading title={t(`imports.outcomes.${outcome}`)} />
      <Text variant="small" color="softInk" style={styles.meaning}>
        {t(`imports.meanings.${outcome}`)}
      </Text>
      <RowGroup>
        {listed.slice(0, limit).map((line, index) => (
          <ImportLineRow key={index} line={line} />
        ))}
      </RowGroup>
      {listed.length > limit && (
        <Button
          label={t('imports.showMore')}
          variant="secondary"
          onPress={() => setView({ outcome, limit: limit + LINES_AT_A_TIME })}
        />
      )}
      {listed.length <= limit && unlisted > 0 && (
        <Text variant="small" color="softInk" align="center">
          {t('imports.unlisted', { number: format.number(unlisted) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  meaning: { marginTop: -space.sm },
});

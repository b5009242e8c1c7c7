import type { SetupSummary } from '@bus/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasPermission } from '../../../state/use-actor';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Icon, IconTile } from '../../../ui/icon';
import { ListCard, Row } from '../../../ui/layout';
import { ListRow, SectionHeader } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { createStyles, RADII } from '../../../ui/theme';
import { useGetSetupSummaryQuery } from './setup-summary-api';
import { type SetupStep, useSetupSteps } from './use-setup-steps';

const MARKER_SIZE = 28;

function StepNumber({ stepNumber, isNext }: { stepNumber: number; isNext: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, isNext && styles.nextMarker]}>
      <Text variant="detailStrong" color={isNext ? 'primary' : 'secondaryText'} maxFontSizeMultiplier={1.3}>
        {stepNumber}
      </Text>
    </View>
  );
}

function StepRow({
  step,
  stepNumber,
  isNext,
}: {
  step: SetupStep;
  stepNumber: number;
  isNext: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { recordCount = 0 } = step;
  const doneMarker = (
    <View role="img" aria-label={t('common.done')}>
      <IconTile icon={Check} tone="success" size={MARKER_SIZE} isRound />
    </View>
  );
  return (
    <ListRow
      title={step.title}
      leading={step.isDone ? doneMarker : <StepNumber stepNumber={stepNumber} isNext={isNext} />}
      trailing={
        <Row>
          {recordCount > 0 && (
            <Text variant="caption" color="secondaryText">
              {t('network.checklist.added', { recordCount })}
            </Text>
          )}
          <Icon icon={ChevronRight} color="secondaryText" />
        </Row>
      }
      onPress={() => router.push(step.listHref)}
    />
  );
}

/** The steps to a first sale, with a button for the next one. */
export function SetupChecklist({ summary }: { summary: SetupSummary }): ReactNode {
  const { t } = useTranslation();
  const steps = useSetupSteps(summary);
  const nextStep = steps.find((step) => !step.isDone);
  const nextAction = nextStep?.action;
  return (
    <>
      <ListCard>
        {steps.map((step, index) => (
          <StepRow key={step.title} step={step} stepNumber={index + 1} isNext={step === nextStep} />
        ))}
      </ListCard>
      {nextAction && <Button label={nextAction.label} onPress={() => router.push(nextAction.href)} />}
      {nextStep && !nextAction && <Notice message={t('network.checklist.askForStaff')} />}
    </>
  );
}

function ChecklistSection({ summary }: { summary: SetupSummary }): ReactNode {
  const { t } = useTranslation();
  const steps = useSetupSteps(summary);
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;
  return (
    <>
      <SectionHeader
        title={t('network.checklist.title')}
        action={
          <Badge
            tone="primary"
            label={t('network.checklist.progress', { doneCount, stepCount: steps.length })}
          />
        }
      />
      <SetupChecklist summary={summary} />
    </>
  );
}

/** The checklist under a heading. It shows only to a user who manages setup, and only until every step is done. */
export function UnfinishedSetup(): ReactNode {
  const canManageSetup = useHasPermission('setup.manage');
  const { currentData: summary } = useGetSetupSummaryQuery(undefined, { skip: !canManageSetup });
  return summary && <ChecklistSection summary={summary} />;
}

const useStyles = createStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  nextMarker: { backgroundColor: colors.primaryTint },
}));

/** The rows of the suggestion list. A supplier's rows join into one card. */
import Big from 'big.js';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useColors';
import { formatNumber } from '@/lib/numbers';
import type { Suggestion } from '@/lib/purchase-suggestions';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';
import { formatQuantity, joinDetails } from '@/lib/units';

import { SuggestionFigures } from './SuggestionFigures';

type CheckState = boolean | 'mixed';

interface SelectableProps {
  checked: CheckState;
  /** Absent for a role that cannot buy. */
  onToggle?: () => void;
}

function CheckMark({ checked }: { checked: CheckState }) {
  if (checked === 'mixed') return <Icon name="minus-box" />;
  return checked ? <Icon name="checkbox-marked" /> : <Icon name="checkbox-blank-outline" color="secondary" />;
}

export function SupplierRow({
  name,
  itemCount,
  checked,
  onToggle,
}: SelectableProps & { name: string; itemCount: number }) {
  const { t } = useTranslation();
  const content = (
    <>
      {onToggle && <CheckMark checked={checked} />}
      <Text variant="title" numberOfLines={2} flex>
        {name}
      </Text>
      <Text variant="secondary">{t('suggestions.itemCount', { count: itemCount })}</Text>
    </>
  );
  return (
    <View style={[styles.cardTop, { backgroundColor: useColors().card }]}>
      {onToggle ? (
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={checked}
          onPress={() => onToggle()}
          style={styles.supplier}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.supplier}>{content}</View>
      )}
    </View>
  );
}

function describeDemand({ orders }: Suggestion): string {
  const [firstOrder] = orders;
  if (!firstOrder) return t('suggestions.safetyStock');
  if (orders.length === 1) return firstOrder.orderNo;
  const counts = { orderCount: orders.length, otherCount: orders.length - 1 };
  return t('suggestions.orderAndOthers', { orderNo: firstOrder.orderNo, ...counts });
}

interface MaterialRowProps extends SelectableProps {
  suggestion: Suggestion;
  isLast: boolean;
  onPress: () => void;
}

export function MaterialRow({ suggestion, isLast, checked, onToggle, onPress }: MaterialRowProps) {
  const { t } = useTranslation();
  const { name, code, qty, unit, suggestedQty } = suggestion;
  return (
    <View style={[styles.material, isLast && styles.cardBottom, { backgroundColor: useColors().card }]}>
      <Divider />
      <Row gap="none" align="stretch">
        {onToggle && (
          <Touchable
            role="checkbox"
            aria-label={name}
            aria-checked={checked}
            onPress={() => onToggle()}
            style={styles.checkbox}
          >
            <CheckMark checked={checked} />
          </Touchable>
        )}
        <Touchable onPress={() => onPress()} style={styles.materialContent}>
          <Row align="flex-start">
            <Column gap="none" flex>
              <Text weight="semibold" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption">{joinDetails(code, describeDemand(suggestion))}</Text>
            </Column>
            <Column gap="none" align="flex-end">
              <Text variant="title" tabular>
                {formatQuantity(qty, unit)}
              </Text>
              <Text variant="caption">
                {Big(qty).eq(suggestedQty)
                  ? t('suggestions.suggested')
                  : t('suggestions.changedFrom', { qty: formatNumber(suggestedQty) })}
              </Text>
            </Column>
          </Row>
          <SuggestionFigures suggestion={suggestion} />
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cardTop: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  cardBottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginBottom: spacing.md },
  supplier: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  material: { paddingHorizontal: spacing.lg },
  // The touch area extends into the card's padding and down the whole row.
  checkbox: {
    width: MIN_TOUCH_SIZE + spacing.xs,
    marginLeft: -spacing.lg,
    paddingLeft: spacing.lg,
    paddingTop: spacing.lg,
  },
  materialContent: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
});

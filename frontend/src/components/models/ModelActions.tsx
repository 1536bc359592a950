import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { createDesignFromModel } from '@/domain/design/createDesignFromModel';
import { useDesignLimit } from '@/hooks/useDesignLimit';
import { useLocale } from '@/hooks/useLocale';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { createUniqueName } from '@/stores/designNames';
import { addDesign } from '@/stores/designsStore';
import { showStorageError } from '@/stores/storageErrors';
import { SPACING } from '@/theme/tokens';
import type { ModelDesign } from '@/types/entities';

import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

/** The two ways to start from `model`. At the design limit each one explains it and goes nowhere. */
export function ModelActions({ model }: { model: ModelDesign }) {
  const { t, locale } = useLocale();
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const { runWithinLimit } = useDesignLimit();
  const [isCopying, setIsCopying] = useState(false);

  async function openCopy(): Promise<void> {
    const design = createDesignFromModel(model, locale);
    setIsCopying(true);
    try {
      await addDesign({ ...design, name: createUniqueName(design.name) });
      openEditor(design.id);
    } catch (error) {
      showStorageError(error);
      setIsCopying(false);
    }
  }

  const openPlot = () => navigation.navigate('Plot', { purpose: 'placeModel', modelId: model.id });

  return (
    <Row isWrapping style={styles.row}>
      <Button
        label={t('models.placeOnPlot')}
        variant="tinted"
        isDisabled={isCopying}
        onPress={() => runWithinLimit(openPlot)}
        style={styles.button}
      />
      <Button
        label={t('models.useModel')}
        isDisabled={isCopying}
        onPress={() => runWithinLimit(openCopy)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

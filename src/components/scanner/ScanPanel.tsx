import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { AfterScanPicker } from '@/components/scanner/AfterScanPicker';
import { AssetSuggestions } from '@/components/scanner/AssetSuggestions';
import { ScanResult } from '@/components/scanner/ScanResult';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { MAX_CODE_LENGTH } from '@/constants/limits';
import { useTheme } from '@/contexts/ThemeContext';
import { usePermission } from '@/hooks/useProjectSummary';
import type { ScanLookup } from '@/hooks/useScanLookup';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { Asset } from '@/types/records';

/** The scan result, manual entry and the `afterScan` preference, below the camera. */
export function ScanPanel({
  lastCode,
  lookUpCode,
  openAsset,
  hasCamera,
}: ScanLookup & { hasCamera: boolean }): ReactNode {
  const { colors } = useTheme();
  const canCreate = usePermission('create');
  const [text, setText] = useState('');
  const typedCode = text.trim();
  const hasResults = hasCamera || lastCode !== null || typedCode !== '';

  // Text left in the field would hide the result of the next scan.
  useFocusEffect(useCallback(() => setText(''), []));

  function clearEntry(): void {
    setText('');
    Keyboard.dismiss();
  }

  function handleSubmit(): void {
    // The text stays, so a near match such as `t014` still shows its suggestions.
    Keyboard.dismiss();
    if (typedCode !== '') lookUpCode(typedCode);
  }

  function handleSelect(asset: Asset): void {
    clearEntry();
    openAsset(asset);
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      {hasResults && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.results}
          contentContainerStyle={styles.resultsContent}
        >
          {typedCode === '' ? (
            <ScanResult code={lastCode} />
          ) : (
            <AssetSuggestions
              text={typedCode}
              onSelect={handleSelect}
              fallback={<ScanResult code={typedCode} />}
            />
          )}
        </ScrollView>
      )}
      <TextField
        label="Type a code"
        isLabelHidden
        placeholder="Type a code"
        icon="keyboard"
        value={text}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        trailing={
          text !== '' && <IconButton icon="close" label="Clear code" onPress={clearEntry} />
        }
      />
      {canCreate && typedCode === '' && <AfterScanPicker />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    marginTop: -SPACING.lg,
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  results: { flexGrow: 0 },
  resultsContent: { gap: SPACING.md },
});

import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Column, Icon, IconButton, Notice, Row, TextBox } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { layout, radius, space, useTheme } from '@/theme';
import { createScanLatch } from '@bahi/core/counter';

import { useCameraAccess } from '../hooks/useCameraAccess';

interface ScannerProps {
  onCode: (code: string) => void;
  /** What the camera sees meanwhile is not counted, such as while a question is open. */
  paused?: boolean;
}

function CameraWindow({
  onCode,
  paused,
  onFail,
}: ScannerProps & { onFail: () => void }): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const { scanner, clock } = useServices();
  const [isNewShowing] = useState(() => createScanLatch(clock));
  const [torch, setTorch] = useState(false);

  function seen(code: string): void {
    if (isNewShowing(code) && !paused) onCode(code);
  }

  return (
    <View style={[styles.window, layout.centre, { backgroundColor: colors.scrim }]}>
      <scanner.Viewfinder torch={torch} onCode={seen} onFail={onFail} />
      <View style={[styles.frame, { borderColor: colors.onHero }]} />
      <View style={styles.torch}>
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          tone={torch ? 'warning' : 'neutral'}
          label={t('counter.scan.torch')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

/** A keyboard-type scanner types faster than React draws, so the box keeps its own text. */
function CodeEntry({ onCode, autoFocus }: ScannerProps & { autoFocus: boolean }): ReactNode {
  const t = useText();
  const box = useRef<TextInput>(null);
  const typed = useRef('');

  function submit(): void {
    const code = typed.current.trim();
    typed.current = '';
    box.current?.clear();
    if (code !== '') onCode(code);
  }

  return (
    <Row gap="sm">
      <Column fill>
        <TextBox
          ref={box}
          aria-label={t('counter.scan.type')}
          placeholder={t('counter.scan.type')}
          before={<Icon name="keypad-outline" />}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoCorrect={false}
          submitBehavior="submit"
          onChangeText={(text) => {
            typed.current = text;
          }}
          onSubmitEditing={submit}
        />
      </Column>
      <IconButton icon="return-down-back" tone="brand" label={t('common.add')} onPress={submit} />
    </Row>
  );
}

/** Reads barcodes from the camera, one count per showing, or as they are typed. */
export function Scanner({ onCode, paused }: ScannerProps): ReactNode {
  const t = useText();
  const { openSystemSettings } = useServices();
  const { access, giveUp } = useCameraAccess();
  const refused = access === 'refused';

  return (
    <Column gap="sm" style={layout.shrink}>
      <CodeEntry key={String(refused)} onCode={onCode} autoFocus={refused} />
      {access === 'asking' && <View style={styles.window} />}
      {access === 'allowed' && <CameraWindow onCode={onCode} paused={paused} onFail={giveUp} />}
      {refused && (
        <Notice
          tone="neutral"
          icon="camera-outline"
          message={t('counter.scan.noCamera')}
          onPress={openSystemSettings}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  window: { height: 288, flexShrink: 1, borderRadius: radius.card, overflow: 'hidden' },
  frame: { width: '56%', height: '45%', borderWidth: 2, borderRadius: radius.control },
  torch: { position: 'absolute', top: space.sm, right: space.sm },
});

import { useCallback, useMemo } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStore } from '../../hooks/useStore';
import { getSchemeName } from '../../localization/schemeNameStrings';
import type { FieldKind } from '../../services/TextProxy';
import type { LayoutKey } from '../../storage/models';
import type { KeyboardMetrics } from '../../styles/keyboardMetrics';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { buildLayout } from '../layout/buildLayout';
import { positionKeys, type PositionedKey } from '../layout/keyGeometry';
import type { VariantName } from '../layout/Layout';
import { useMode, useViewState } from '../Surface';
import type { TouchLayout } from '../touch/KeyEvent';
import { useSessionRead } from '../useSessionRead';

function listVariants(
  isChinese: boolean,
  fieldKind: FieldKind,
  needsGlobeKey: boolean,
  isSecure: boolean,
): VariantName[] {
  const variants: VariantName[] = isChinese ? ['chinese'] : [];
  if (fieldKind === 'email' || fieldKind === 'url' || fieldKind === 'phone') {
    variants.push(fieldKind);
  }
  if (!needsGlobeKey) {
    variants.push(isSecure ? 'secureNoGlobe' : 'noGlobe');
  }
  return variants;
}

/** The keys of the current page, scheme and field. `previewKeys` stands in for the stored custom keys. */
export function useKeyLayout(
  metrics: KeyboardMetrics,
  previewKeys: readonly LayoutKey[] | undefined,
): TouchLayout {
  const { storage, services } = useKeyboardRuntime();
  const { language } = useEnvironment();
  const page = useViewState(state => state.page);
  const scheme = useMode(mode => mode.scheme);
  const fieldKind = useMode(mode => mode.field.kind);
  const isSecure = useMode(mode => mode.field.isSecure);
  const needsGlobeKey = useStore(services.host, state => state.needsGlobeKey);
  const layoutId = isSecure ? 'standard' : scheme.layoutId;
  const storedKeys = useSessionRead(
    useCallback(
      () => storage.layouts.getCustomKeys(layoutId),
      [storage, layoutId],
    ),
  );

  return useMemo(() => {
    const variants = listVariants(
      scheme.kind !== 'english',
      fieldKind,
      needsGlobeKey,
      isSecure,
    );
    const layout =
      page === 'letters'
        ? buildLayout(layoutId, {
            variants,
            customKeys: isSecure ? [] : (previewKeys ?? storedKeys),
            extraKeys: scheme.importDetails?.extraKeys,
          })
        : buildLayout(page, { variants });
    const labelSpace = (key: PositionedKey) =>
      key.type === 'space' && page === 'letters' && !isSecure
        ? { ...key, label: getSchemeName(scheme, language) }
        : key;
    return {
      keys: positionKeys(layout, metrics).map(labelSpace),
      width: metrics.keysWidth,
      acceptsChords: scheme.kind === 'chord' && page === 'letters',
    };
  }, [
    page,
    scheme,
    layoutId,
    fieldKind,
    isSecure,
    needsGlobeKey,
    previewKeys,
    storedKeys,
    metrics,
    language,
  ]);
}

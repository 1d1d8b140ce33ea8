import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverageSummary } from '@/components/map/CoverageSummary';
import { DrawingLayout } from '@/components/map/DrawingLayout';
import { DrawingMap } from '@/components/map/DrawingMap';
import { MapUnavailable } from '@/components/map/MapUnavailable';
import { RadiusSlider } from '@/components/map/RadiusSlider';
import { usePlatformComponents } from '@/components/platformComponents';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { TextField } from '@/components/ui/TextField';
import { drawingFormSchema, type DrawingFormValues } from '@/domain/map/drawing';
import { buildCoverageScene, getRouteExtent } from '@/domain/map/scene';
import type { MapAreaGeometry } from '@/domain/route/route';
import { DEFAULT_RADIUS_NM, isCoverageEmpty, MAX_NAME_LENGTH } from '@/domain/route/routeSchema';
import { useDrawingCoverage } from '@/hooks/map/useDrawingCoverage';
import { useDrawingHistory } from '@/hooks/map/useDrawingHistory';
import { useHomeExtent } from '@/hooks/map/useHomeExtent';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useSaveRoute } from '@/hooks/routes/useSaveRoute';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { ScreenProps } from '@/navigation/screenParams';

const EMPTY_GEOMETRY: MapAreaGeometry = { type: 'mapArea', pathCoords: [], radiusNm: DEFAULT_RADIUS_NM };
/** Inside the safe area. They keep a fitted drawing clear of the controls. */
const FIT_INSETS = { top: 124, right: 48, bottom: 104, left: 48 };
const MAX_FIT_ZOOM = { home: 5.5, drawing: 10 };

export function DrawAreaScreen({ navigation, route: { params } }: ScreenProps<'DrawArea'>): ReactNode {
  const parentForm = params?.form;
  const initialGeometry = parentForm?.geometry ?? EMPTY_GEOMETRY;
  const { MapCanvas } = usePlatformComponents();
  const saveRoute = useSaveRoute();

  const history = useDrawingHistory(initialGeometry.pathCoords);
  const { control, handleSubmit, formState } = useForm<DrawingFormValues>({
    resolver: zodResolver(drawingFormSchema),
    defaultValues: { name: '', radiusNm: initialGeometry.radiusNm, addedAirportIcaos: [] },
  });
  const name = useController({ control, name: 'name' });
  const radius = useController({ control, name: 'radiusNm' }).field;
  const addedAirports = useController({ control, name: 'addedAirportIcaos' }).field;
  const markSaved = useDiscardConfirmation(history.canUndo || formState.isDirty);

  const { path } = history;
  const hasPath = path.length > 0;
  const geometry: MapAreaGeometry = { type: 'mapArea', pathCoords: path, radiusNm: radius.value };
  const coverageQuery = useDrawingCoverage(geometry, addedAirports.value);
  const coverage = coverageQuery.data;
  // The corridor of a long line can take longer to compute than one step of the slider.
  const bufferNm = useDeferredValue(radius.value);
  const scene = useMemo(
    () => buildCoverageScene({ paths: [path], bufferNm }, coverage?.airports ?? [], coverage?.firIds ?? []),
    [path, bufferNm, coverage],
  );
  const homeExtent = useHomeExtent();
  const camera = useMapCamera({
    extent: hasPath ? getRouteExtent(scene) : homeExtent,
    insets: { ...FIT_INSETS, top: useSafeAreaInsets().top + FIT_INSETS.top },
    maxZoom: hasPath ? MAX_FIT_ZOOM.drawing : MAX_FIT_ZOOM.home,
  });

  function saveNewRoute(values: DrawingFormValues): void {
    const { addedAirportIcaos } = values;
    const draft = {
      name: values.name,
      geometry,
      addedAirportIcaos,
      addedFirIds: [],
      removedFirIds: [],
      notifyNew: false,
    };
    saveRoute.mutate({ draft }, { onSuccess: returnToRoutes });
  }

  function returnToRoutes(): void {
    playHaptic('success');
    markSaved();
    navigation.popTo('Routes');
  }

  function returnToForm(): void {
    markSaved();
    navigation.popTo('RouteForm', { drawing: geometry }, { merge: true });
  }

  if (!MapCanvas) return <MapUnavailable />;
  return (
    <DrawingLayout
      renderMap={(bottomInset) => (
        <DrawingMap
          scene={scene}
          camera={camera}
          history={history}
          radiusNm={radius.value}
          bottomInset={bottomInset}
        />
      )}
      footer={
        <Button
          label={parentForm ? 'Use this area' : 'Save route'}
          isDisabled={!hasPath || Boolean(coverage && !parentForm && isCoverageEmpty(coverage))}
          isBusy={saveRoute.isPending}
          onPress={parentForm ? returnToForm : handleSubmit(saveNewRoute)}
        />
      }
    >
      <CoverageSummary
        query={coverageQuery}
        addedAirports={
          parentForm ? undefined : { icaos: addedAirports.value, onChange: addedAirports.onChange }
        }
      />
      <RadiusSlider
        radiusNm={radius.value}
        onChange={radius.onChange}
        onSlidingComplete={() =>
          hasPath && camera.fitPositions(scene.routeShapes.flatMap(({ points }) => points))
        }
      />
      {!parentForm && (
        <TextField
          label="Route name"
          placeholder="e.g. Coastal tour"
          maxLength={MAX_NAME_LENGTH}
          value={name.field.value}
          errorMessage={name.fieldState.error?.message}
          onChangeText={name.field.onChange}
        />
      )}
    </DrawingLayout>
  );
}

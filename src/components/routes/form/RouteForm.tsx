import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, Keyboard, type ScrollView } from 'react-native';

import { NearbyCapNotice } from '@/components/routes/NearbyCapNotice';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Footer, ScrollContent } from '@/components/ui/Screen';
import type { MapAreaGeometry, RouteType } from '@/domain/route/route';
import { useRouteForm } from '@/hooks/routes/useRouteForm';
import type { ScreenProps } from '@/navigation/screenParams';
import type { RouteFormSource } from '@/services/routes/loadRouteForm';

import { AirportListFields } from './AirportListFields';
import { AirportRadiusFields } from './AirportRadiusFields';
import { AlternateFields } from './AlternateFields';
import { CoveragePreview } from './CoveragePreview';
import { FirSection } from './FirSection';
import { FlightPathFields } from './FlightPathFields';
import { MapAreaFields } from './MapAreaFields';
import { NearbyAirportSection } from './NearbyAirportSection';
import { NotifyField } from './NotifyField';
import { RouteTypeSelector } from './RouteTypeSelector';

interface RouteFormProps extends RouteFormSource {
  /** The latest result of the DrawArea screen. */
  drawing: MapAreaGeometry | undefined;
}

export function RouteForm({ drawing, ...source }: RouteFormProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'RouteForm'>['navigation']>();
  const scrollRef = useRef<ScrollView>(null);
  const form = useRouteForm(source);
  const { values, coverageQuery, updateValues } = form;
  const isFlightPath = values.type === 'flightpath';

  const applyDrawing = useEffectEvent((geometry: MapAreaGeometry) => updateValues({ drawing: geometry }));
  useEffect(() => {
    if (drawing) applyDrawing(drawing);
  }, [drawing]);

  function openDrawArea(): void {
    navigation.navigate('DrawArea', { form: { geometry: values.drawing } });
  }

  function selectType(type: RouteType): void {
    updateValues({ type });
    if (type === 'mapArea' && !values.drawing) openDrawArea();
  }

  function returnToRoutes(): void {
    playHaptic('success');
    navigation.popTo('Routes');
  }

  function revealErrors(invalidFields: string[]): void {
    Keyboard.dismiss();
    // The alternates are near the end of the form. Every other field that can be invalid is at the top.
    if (invalidFields.every((field) => field === 'alternates')) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
    AccessibilityInfo.announceForAccessibility('Route not saved. Check the marked fields.');
  }

  // It follows the field that causes it, so the cap is seen without scrolling.
  const capNotice = (
    <NearbyCapNotice
      cap={coverageQuery.data?.cap ?? null}
      addedAirportIcaos={form.draft.addedAirportIcaos}
      onChange={(addedAirportIcaos) => updateValues({ addedAirportIcaos })}
    />
  );

  return (
    <>
      <ScrollContent ref={scrollRef}>
        <RouteTypeSelector value={values.type} onChange={selectType} />
        {isFlightPath && <FlightPathFields form={form} />}
        {values.type === 'airportRadius' && <AirportRadiusFields form={form} />}
        {values.type === 'airportList' && <AirportListFields form={form} />}
        {values.type === 'mapArea' && <MapAreaFields form={form} onDraw={openDrawArea} />}
        {!isFlightPath && capNotice}
        {coverageQuery.data && <CoveragePreview coverage={coverageQuery.data} />}
        <FirSection form={form} />
        {isFlightPath && <AlternateFields form={form} />}
        {isFlightPath && capNotice}
        <NearbyAirportSection form={form} />
        <NotifyField form={form} />
      </ScrollContent>
      <Footer>
        <Button
          label="Save route"
          isBusy={form.isSaving}
          onPress={() => void form.submitForm({ onSaved: returnToRoutes, onInvalid: revealErrors })}
        />
      </Footer>
    </>
  );
}

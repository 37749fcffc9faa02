import type { Ref } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import {
  areFormValuesEqual,
  type FormValues,
} from '../../domain/submission/draft';
import { ConsentField } from './fields/ConsentField';
import { ClaimsSection } from './sections/ClaimsSection';
import { ContactSection } from './sections/ContactSection';
import { EditorSection } from './sections/EditorSection';
import { IqamahSection } from './sections/IqamahSection';
import { LocationSection } from './sections/LocationSection';
import { PlaceSection } from './sections/PlaceSection';
import { ReportSection } from './sections/ReportSection';
import { SimilarPlaces } from './sections/SimilarPlaces';

interface Props {
  /** Absent for a new place. */
  listedValues?: FormValues;
  /** Absent, like `onChangePlace`, while a failed submission is edited. */
  onSelectPlace?(placeId: string): void;
  onChangePlace?(): void;
  onIqamahLayout(): void;
  iqamahRef: Ref<View>;
}

function hasEditedDetails(
  values: FormValues,
  listedValues: FormValues,
): boolean {
  const { reportType, note, email, consent } = values;
  return !areFormValuesEqual(values, {
    ...listedValues,
    reportType,
    note,
    email,
    consent,
  });
}

export function FormSections({
  listedValues,
  onSelectPlace,
  onChangePlace,
  onIqamahLayout,
  iqamahRef,
}: Props) {
  const { getValues } = useFormContext<FormValues>();
  const { errors } = useFormState<FormValues>();
  const [category, reportType] = useWatch<
    FormValues,
    ['category', 'reportType']
  >({
    name: ['category', 'reportType'],
  });
  // A report needs no details, but no edit is sent and no error kept out of sight.
  const areDetailsHidden =
    listedValues !== undefined &&
    reportType !== '' &&
    !hasEditedDetails(getValues(), listedValues) &&
    Object.keys(errors).every(name =>
      ['note', 'email', 'consent'].includes(name),
    );
  return (
    <>
      {listedValues && (
        <ReportSection
          listedValues={listedValues}
          onChangePlace={onChangePlace}
        />
      )}
      {!areDetailsHidden && (
        <>
          <PlaceSection />
          {!listedValues && onSelectPlace && (
            <SimilarPlaces onSelectPlace={onSelectPlace} />
          )}
          {category === 'mosque' && (
            <View ref={iqamahRef} onLayout={onIqamahLayout}>
              <IqamahSection listedValues={listedValues} />
            </View>
          )}
          <ClaimsSection listedValues={listedValues} />
          <LocationSection isCorrection={listedValues !== undefined} />
          <ContactSection />
        </>
      )}
      <EditorSection isReport={reportType !== ''} />
      <Card>
        <ConsentField />
      </Card>
    </>
  );
}

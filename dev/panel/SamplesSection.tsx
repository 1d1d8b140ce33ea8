import { type ReactNode, useState } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { TextField } from '@/components/ui/TextField';

import type { SectionProps } from './sectionProps';

export function SamplesSection({ controls, apiUrl, runAction }: SectionProps): ReactNode {
  const [codeText, setCodeText] = useState('EGLL');
  const sourceCode = codeText.trim().toUpperCase();

  async function addRoutes(): Promise<string> {
    await controls.addSampleRoutes();
    return 'Sample routes added.';
  }

  function editSource(issueNotam: (sourceCode: string) => string): void {
    runAction(() => `${issueNotam(sourceCode)} issued for ${sourceCode}. It arrives with the next refresh.`);
  }

  return (
    <Section title="Samples">
      <RowGroup>
        <Row
          icon="git-branch"
          title="Add sample routes"
          subtitle="One of each type"
          trailing={null}
          onPress={() => runAction(addRoutes)}
        />
      </RowGroup>
      {apiUrl === null && (
        <>
          <TextField
            label="Change a NOTAM at this airport or FIR"
            autoCapitalize="characters"
            value={codeText}
            onChangeText={setCodeText}
          />
          <ChipGroup>
            <Chip
              icon="add"
              label="Add"
              accessibilityLabel="Add NOTAM"
              onPress={() => editSource(controls.addSampleNotam)}
            />
            <Chip
              icon="swap-horizontal"
              label="Replace"
              accessibilityLabel="Replace NOTAM"
              onPress={() => editSource(controls.replaceSampleNotam)}
            />
            <Chip
              icon="close"
              label="Cancel"
              accessibilityLabel="Cancel NOTAM"
              onPress={() => editSource(controls.cancelSampleNotam)}
            />
          </ChipGroup>
        </>
      )}
    </Section>
  );
}

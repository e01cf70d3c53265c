import { useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { App } from '@/src/actions/app';
import { clipToPreview, savePreset, soundToSave, usualCategory } from '@/src/actions/library/save';
import { entryById, libraryOf } from '@/src/actions/library/state';
import { attempt, Button, Dialog, haptics, Label, showToast, SwitchRow } from '@/src/components/controls';
import { useApp } from '@/src/hooks/useApp';
import { useLibrary } from '@/src/hooks/useLibrary';
import { folderTitle, KIND_NAMES } from '@/src/library/folders';
import { freeName, namesake, parseTags } from '@/src/library/names';
import { kindOf, type PresetData } from '@/src/library/sound';
import { linkOf, trackOfSubject, type PresetSubject } from '@/src/library/subjects';
import { Refusal } from '@/src/music/refusal';
import { asName } from '@/src/project/schema';

import { DetailsFields, isComplete, type Details } from './DetailsFields';

interface Request {
  subject: PresetSubject;
  data: PresetData;
}

const requests = createStore<{ open: Request | null }>(() => ({ open: null }));
const close = () => requests.setState({ open: null });

/** Opens the dialog that saves part of the open project to the library. */
export function askToSave(app: App, subject: PresetSubject): void {
  const data = soundToSave(app.document.project, subject);
  if (!data) throw new Refusal('There is nothing to save yet');
  requests.setState({ open: { subject, data } });
}

function firstDetails(app: App, { subject, data }: Request): Details {
  const { project } = app.document;
  const link = linkOf(project, subject);
  const kind = kindOf(data);
  const origin = entryById(app, link?.presetRef ?? '');
  const place = subject.type === 'pattern' ? project.patterns[subject.scene] : trackOfSubject(project, subject);
  const name = origin?.name ?? link?.presetStamp?.name ?? `My ${place?.name ?? usualCategory(data)}`;
  const wanted = asName(origin?.factory ? `My ${name}` : name, name);
  return {
    name: freeName(libraryOf(app).entries.values(), { kind, name: wanted }),
    category: origin?.kind === kind && kind !== 'effect' ? origin.category : usualCategory(data),
    tags: origin?.tags.join(', ') ?? '',
  };
}

function SaveDialog(request: Request) {
  const { subject, data } = request;
  const app = useApp();
  const kind = kindOf(data);
  const [first] = useState(() => ({
    details: firstDetails(app, request),
    hasClip: Boolean(clipToPreview(app, subject)),
  }));
  const [details, setDetails] = useState(first.details);
  const [withClip, setWithClip] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const clash = useLibrary(({ entries }) => namesake(entries.values(), { kind, name: asName(details.name, '') }));
  const disabled = isSaving || !isComplete(details);

  const save = async (replaces?: string) => {
    if (disabled) return;
    setSaving(true);
    const options = { ...details, tags: parseTags(details.tags), withClip, replaces };
    const preset = await attempt(() => savePreset(app, subject, options));
    // After a failure the dialog stays, with all that was typed.
    if (!preset) return setSaving(false);
    close();
    haptics.success();
    const cause = replaces
      ? 'The version it replaces can be restored in the Browser.'
      : `In ${folderTitle(`user-${kind}`)}`;
    showToast({ kind: 'success', headline: `Saved “${preset.name}”`, cause });
  };

  const footer =
    clash && !isSaving ? (
      <>
        <Label role="alert" variant="caption" tone="muted">
          {`You already have one named “${clash.name}”. If you replace it, the old version can be restored.`}
        </Label>
        <View className="flex-row gap-2">
          <Button large title="Replace" className="flex-1" disabled={disabled} onPress={() => save(clash.id)} />
          <Button large kind="accent" title="Keep both" className="flex-1" disabled={disabled} onPress={() => save()} />
        </View>
      </>
    ) : (
      <Button large kind="accent" title="Save" disabled={disabled} onPress={() => save()} />
    );

  return (
    <Dialog sticky title={`Save ${KIND_NAMES[kind].one.toLowerCase()}`} footer={footer} onClose={close}>
      <DetailsFields
        focusesName
        kind={kind}
        usualCategory={first.details.category}
        details={details}
        onChange={setDetails}
        onSubmit={() => clash ?? save()}
      />
      {first.hasClip && (
        <View className="-mx-4 -my-2">
          <SwitchRow
            title="Preview with my clip"
            detail={
              withClip
                ? 'Plays this track’s clip'
                : `Plays a ${kind === 'drumset' ? 'groove' : 'phrase for its category'}`
            }
            value={withClip}
            onChange={setWithClip}
          />
        </View>
      )}
    </Dialog>
  );
}

/** Mounted once, above every screen. */
export function SaveDialogHost() {
  const request = useStore(requests, ({ open }) => open);
  return request && <SaveDialog {...request} />;
}

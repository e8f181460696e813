import { screen } from '@testing-library/react-native';

import { buildSite } from '../../../../dev/testing/records';
import { fillField, pressControl } from '../../../../dev/testing/renderApp';
import { getDrafts } from '../../../../dev/testing/reports';
import { createSignedInRig, TestRig } from '../../../../dev/testing/TestRig';
import { openForm } from './formRig';

async function submitValidForm() {
  await pressControl('Damage', 'radio');
  await fillField('Title', '  Broken lock ');
  await pressControl('Submit report');
}

async function setTime(text) {
  await fillField('Time', text);
  await pressControl('Set time');
}

describe('saving', () => {
  it('leaves no draft when the form is untouched', async () => {
    const rig = await openForm();

    await pressControl('Back');

    expect(getDrafts(rig)).toEqual([]);
  });

  it('saves each change', async () => {
    const rig = await openForm();

    await fillField('Title', 'Broken lock');
    await pressControl('High', 'radio');

    expect(getDrafts(rig)).toMatchObject([{ severity: 'high', title: 'Broken lock' }]);
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  it('does not say "Draft saved" when the write failed', async () => {
    const rig = await openForm();
    rig.phone.storage.isFull = true;

    await fillField('Title', 'Broken lock');

    expect(screen.queryByText('Draft saved')).toBeNull();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  it('sends the trimmed fields with the position', async () => {
    const rig = await openForm();

    await submitValidForm();

    expect(rig.server.getRecords('POST /incidents')).toMatchObject([
      { category: 'damage', lat: 51.5062, lng: 0.0201, severity: 'medium', title: 'Broken lock' },
    ]);
  });

  it('sends no position when location is denied', async () => {
    const rig = await createSignedInRig();
    rig.phone.permissions.deniedNames.add('location');
    await openForm(rig);

    await submitValidForm();

    expect(rig.server.getRecords('POST /incidents')).toMatchObject([{ lat: null, lng: null }]);
  });

  it('sends the report to another of the guard’s sites', async () => {
    const rig = new TestRig();
    rig.sites.push(buildSite({ id: 'site-2', name: 'Mill Lane' }));
    await rig.signIn();
    await openForm(rig);
    await pressControl(/^Site/);
    await pressControl('Mill Lane', 'radio');

    await submitValidForm();

    expect(rig.server.getRecords('POST /incidents')).toMatchObject([{ siteId: 'site-2' }]);
  });

  it('asks for a category and a title', async () => {
    await openForm();

    await pressControl('Submit report');

    expect(screen.getByText('Choose a category')).toBeOnTheScreen();
    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  it('refuses a description of 2,001 characters', async () => {
    const rig = await openForm();
    await fillField('What happened', 'x'.repeat(2001));

    await submitValidForm();

    expect(screen.getByText('Use at most 2,000 characters')).toBeOnTheScreen();
    expect(rig.server.getRecords('POST /incidents')).toEqual([]);
  });
});

describe('time', () => {
  it('takes a typed time on the previous day', async () => {
    const rig = await openForm();
    await pressControl(/^When it happened/);
    await pressControl('Previous day');

    await setTime('2350');

    expect(getDrafts(rig)).toMatchObject([{ occurredAt: '2027-01-07T23:50:00.000Z' }]);
  });

  it('refuses a time in the future', async () => {
    await openForm();
    await pressControl(/^When it happened/);

    await setTime('23:50');

    expect(screen.getByText(/^That is in the future/)).toBeOnTheScreen();
  });
});

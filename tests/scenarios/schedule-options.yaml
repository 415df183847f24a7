# Skip next, the notice an hour before, pauses, dates, and being away.
- name: a skipped ring stays silent through a kill and a restart, and the one after it rings
  alarms: { work: { time: '07:00', days: [1, 2] } }
  steps:
    - { at: '06:10', do: skip, alarm: work }
    - { at: '06:11', expect: { next: { work: '2027-01-12T07:00:00+01:00' }, alarms: { work: { enabled: true } } } }
    - { at: '06:20', do: kill }
    - { at: '06:30', do: powerOff }
    - { at: '06:31', do: powerOn }
    - { at: '07:00:10', expect: { ringing: null } }
    - { at: '2027-01-12T07:00:01+01:00', expect: { ringing: work } }
    - { at: '2027-01-12T07:00:02+01:00', do: unlock }
    - {
        at: '2027-01-12T07:00:03+01:00',
        expect: { stats: { missed: 0 }, mornings: [{ outcome: skipped }, { outcome: null }] },
      }

- name: a skip can be undone, and needs no tag
  alarms: { work: { time: '07:00', days: [1, 2], nfcRequired: true } }
  steps:
    - { at: '06:10', do: skip, alarm: work }
    - { at: '06:11', expect: { next: { work: '2027-01-12T07:00:00+01:00' } } }
    - { at: '06:59', do: unskip, alarm: work }
    - { at: '07:00:01', expect: { ringing: work } }

- name: a skipped one-time alarm switches itself off when its time has passed
  alarms: { once: { time: '07:00' } }
  steps:
    - { at: '06:10', do: skip, alarm: once }
    - { at: '06:11', expect: { next: { once: null }, alarms: { once: { enabled: true } } } }
    - { at: '06:12', do: kill }
    - { at: '07:30', expect: { alarms: { once: { enabled: false } }, stats: { missed: 0, dismissed: 0 } } }

- name: a skip covers both halves of the repeated autumn hour
  start: '2027-10-30T23:00:00+02:00'
  alarms: { shift: { time: '02:30', days: [0, 1] } }
  steps:
    - { at: '23:10', do: skip, alarm: shift }
    - { at: '2027-10-31T02:40:00+02:00', do: kill }
    - { at: '2027-10-31T02:45:00+02:00', do: open }
    - { at: '2027-10-31T02:30:01+01:00', expect: { ringing: null, next: { shift: '2027-11-01T02:30:00+01:00' } } }

- name: a skip survives a clock that is briefly a day wrong
  alarms: { work: { time: '07:00', days: [1, 3] } }
  steps:
    - { at: '06:05', do: skip, alarm: work }
    - { at: '06:10', do: shiftClock, minutes: 1440 }
    - { at: '06:11', do: shiftClock, minutes: -1440 }
    - { at: '07:00:01', expect: { ringing: null, next: { work: '2027-01-13T07:00:00+01:00' }, stats: { missed: 0 } } }

- name: moving an alarm ends its skip
  alarms: { work: { time: '07:00', days: [1, 2] } }
  steps:
    - { at: '06:10', do: skip, alarm: work }
    - { at: '06:11', do: edit, alarm: work, set: { time: '07:15' } }
    - { at: '07:15:01', expect: { ringing: work } }

- name: skipping, pausing and being away cannot free a snoozed tag alarm
  alarms: { work: { time: '07:00', days: [1, 2, 3], nfcRequired: true } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:01', do: skip, alarm: work }
    - { at: '07:01:01', expect: { message: 'Scan your tag first' } }
    - { at: '07:02', do: edit, alarm: work, set: { pausedUntil: '2027-01-20' } }
    - { at: '07:03', do: settings, set: { pausedUntil: '2027-01-13', awayUntil: '2027-01-20' } }
    - { at: '07:04', do: dismiss, alarm: work }
    - { at: '07:09:11', expect: { ringing: work } }
    - { at: '07:09:12', do: dismiss }
    - { at: '07:09:13', expect: { ringing: work } }
    - { at: '07:09:20', do: scan, tag: A }
    - { at: '07:09:21', expect: { ringing: null, next: { work: '2027-01-13T07:00:00+01:00' } } }

- name: skipping during a snooze skips tomorrow and leaves the snooze running
  alarms: { work: { time: '07:00', days: [1, 2, 3] } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:01', do: skip, alarm: work }
    - { at: '07:09:11', expect: { ringing: work, next: { work: '2027-01-13T07:00:00+01:00' } } }

- name: the notice an hour before offers Skip, even before the first unlock
  settings: { noticeBefore: true }
  alarms: { work: { time: '08:00', days: [1, 2] } }
  steps:
    - { at: '06:20', do: powerOff }
    - { at: '06:21', do: powerOn }
    - { at: '06:59:59', expect: { notices: [] } }
    - { at: '07:00', expect: { notices: ['work: Rings at 08:00 [Skip]'], awake: false } }
    - { at: '07:10', do: kill }
    - { at: '07:20', do: press, button: Skip }
    - { at: '07:20:01', expect: { notices: [] } }
    - { at: '08:00:10', expect: { ringing: null } }

- name: there is no notice, and no early scan, unless it is switched on
  alarms: { work: { time: '07:00', nfcRequired: true } }
  steps:
    - { at: '06:30', expect: { notices: [] } }
    - { at: '06:31', do: scan, tag: A }
    - { at: '07:00:01', expect: { ringing: work } }

- name: the tag ends a morning in the hour before it, and only that morning
  settings: { noticeBefore: true }
  alarms: { work: { time: '07:30', days: [1, 2], nfcRequired: true, nfcTagId: A, stayUpMinutes: 5 } }
  steps:
    - { at: '06:29', do: scan, tag: A }
    - { at: '06:29:01', expect: { stats: { dismissed: 0 } } }
    - { at: '06:40', do: scan, tag: C }
    - { at: '06:40:01', expect: { message: 'Not the right tag', stats: { dismissed: 0 } } }
    - { at: '06:41', do: scan, tag: A }
    - {
        at: '06:41:01',
        expect:
          { message: 'The 07:30 alarm is dismissed', mornings: [{ outcome: dismissed, cause: early, rangAt: null }] },
      }
    - { at: '06:45', do: kill }
    - { at: '06:50', do: powerOff }
    - { at: '06:51', do: powerOn }
    - { at: '07:30:10', expect: { ringing: null } }
    - { at: '2027-01-12T07:30:01+01:00', expect: { ringing: work } }

- name: a phone that lingers on the tag does not also end the next alarm
  settings: { noticeBefore: true }
  alarms: { first: { time: '07:00', nfcRequired: true }, second: { time: '07:30', nfcRequired: true } }
  steps:
    - { at: '07:00:10', do: scan, tag: A }
    - { at: '07:00:12', do: scan, tag: A }
    - { at: '07:30:01', expect: { ringing: second, stats: { dismissed: 1 } } }

- name: a paused alarm resumes by itself on its date, through a kill and a restart
  alarms: { daily: { time: '07:00', days: [0, 1, 2, 3, 4, 5, 6] }, other: { time: '09:00', days: [2] } }
  steps:
    - { at: '06:10', do: edit, alarm: daily, set: { pausedUntil: '2027-01-14' } }
    - { at: '06:11', expect: { message: 'Rings in 3 d 50 min', next: { other: '2027-01-12T09:00:00+01:00' } } }
    - { at: '06:12', do: delete, alarm: other }
    - { at: '06:20', do: kill }
    - { at: '07:00:10', expect: { ringing: null } }
    - { at: '2027-01-12T06:00:00+01:00', do: powerOff }
    - { at: '2027-01-13T12:00:00+01:00', do: powerOn }
    - { at: '2027-01-14T07:00:01+01:00', expect: { ringing: daily, alerts: [] } }

- name: pausing all alarms holds each until the later of the two dates, and can be ended early
  alarms:
    daily: { time: '07:00', days: [0, 1, 2, 3, 4, 5, 6] }
    longer: { time: '08:00', days: [0, 1, 2, 3, 4, 5, 6], pausedUntil: '2027-01-20' }
  steps:
    - { at: '06:10', do: settings, set: { pausedUntil: '2027-01-14' } }
    - { at: '06:11', expect: { next: { daily: '2027-01-14T07:00:00+01:00', longer: '2027-01-20T08:00:00+01:00' } } }
    - { at: '06:12', do: settings, set: { pausedUntil: null } }
    - { at: '07:00:01', expect: { ringing: daily } }

- name: an alarm on a date rings on that date only, through a kill, a restart and a zone change
  alarms: { flight: { time: '07:00', date: '2027-02-01' } }
  steps:
    - { at: '06:10', do: kill }
    - { at: '07:00:10', expect: { ringing: null } }
    - { at: '08:00', do: powerOff }
    - { at: '09:00', do: powerOn }
    - { at: '10:00', do: setZone, zone: America/New_York }
    - { at: '2027-02-01T07:00:01-05:00', expect: { ringing: flight } }
    - { at: '2027-02-01T07:00:10-05:00', do: unlock }
    - { at: '2027-02-01T07:00:20-05:00', do: dismiss }
    - { at: '2027-02-01T07:01:00-05:00', expect: { alarms: { flight: { enabled: false } } } }
    - { at: '2027-02-01T07:02:00-05:00', do: edit, alarm: flight, set: { enabled: true } }
    - {
        at: '2027-02-01T07:03:00-05:00',
        expect: { alarms: { flight: { date: null } }, next: { flight: '2027-02-02T07:00:00-05:00' } },
      }

- name: a date and days of the week replace each other
  alarms: { work: { time: '07:00', days: [1, 2], enabled: false } }
  steps:
    - { at: '06:10', do: edit, alarm: work, set: { date: '2027-01-15' } }
    - {
        at: '06:11',
        expect: { alarms: { work: { days: [], enabled: true } }, next: { work: '2027-01-15T07:00:00+01:00' } },
      }
    - { at: '06:12', do: edit, alarm: work, set: { days: [3] } }
    - { at: '06:13', expect: { alarms: { work: { date: null } }, next: { work: '2027-01-13T07:00:00+01:00' } } }

- name: a date inside a pause is skipped, and not missed
  settings: { pausedUntil: '2027-01-14' }
  alarms: { dentist: { time: '07:00', date: '2027-01-13' }, trip: { time: '07:00', date: '2027-01-14' } }
  steps:
    - { at: '06:10', expect: { next: { dentist: null, trip: '2027-01-14T07:00:00+01:00' } } }
    - at: '2027-01-14T07:00:01+01:00'
      expect: { ringing: trip, stats: { missed: 0 }, alarms: { dentist: { enabled: false } } }

- name: no tag is needed while away, and it is needed again afterwards with the app never opened
  settings: { awayUntil: '2027-01-12' }
  alarms: { work: { time: '07:00', days: [1, 2], nfcRequired: true } }
  steps:
    - { at: '06:10', do: kill }
    - { at: '07:00:10', do: dismiss }
    - { at: '07:00:11', expect: { ringing: null } }
    - { at: '20:00', do: powerOff }
    - { at: '20:01', do: powerOn }
    - { at: '2027-01-12T07:00:10+01:00', do: dismiss }
    - { at: '2027-01-12T07:00:11+01:00', expect: { ringing: work } }

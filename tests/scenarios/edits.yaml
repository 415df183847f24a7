# Edits, deletions and Undo while a morning is under way.
- name: moving a ringing alarm by a minute is a dismissal, and changing its days is not
  alarms: { work: { time: '07:00', days: [1] } }
  steps:
    - { at: '07:00:10', do: edit, alarm: work, set: { days: [1, 2], volume: 30 } }
    - { at: '07:00:11', expect: { ringing: work, level: 80, stats: { dismissed: 0 } } }
    - { at: '07:02', do: edit, alarm: work, set: { time: '07:01' } }
    - {
        at: '07:02',
        expect: { ringing: null, mornings: [{ cause: edit }], next: { work: '2027-01-12T07:01:00+01:00' } },
      }

- name: swiping a ringing alarm lets the queue go on, and Undo puts it back in the queue
  alarms: { first: { time: '07:00' }, second: { time: '07:00' } }
  steps:
    - { at: '07:00:10', do: delete, alarm: first }
    - { at: '07:00:11', expect: { ringing: second, phase: { first: null } } }
    - { at: '07:00:12', do: undo, alarm: first }
    - { at: '07:00:13', expect: { ringing: second, phase: { first: queued } } }
    - { at: '07:00:20', do: dismiss }
    - { at: '07:00:21', expect: { ringing: first, stats: { dismissed: 1, deleted: 0 } } }
    - { at: '07:00:30', do: delete, alarm: first }
    - {
        at: '07:00:35',
        expect: { stats: { dismissed: 1, deleted: 1 }, mornings: [{ outcome: deleted }, { outcome: dismissed }] },
      }

- name: Undo brings a snooze back as it was
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:02:00', do: delete, alarm: work }
    - { at: '07:02:01', expect: { notices: [] } }
    - { at: '07:02:03', do: undo, alarm: work }
    - { at: '07:02:04', expect: { notices: ['work: Snoozed until 07:09 [Dismiss]'] } }
    - { at: '07:03', do: press, button: Dismiss }
    - { at: '07:09:11', expect: { ringing: null, stats: { dismissed: 1 } } }

- name: a swiped alarm that the clock jumps over rings only if it is restored
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '06:59:00', do: delete, alarm: work }
    - { at: '06:59:01', do: shiftClock, minutes: 2 }
    - { at: '06:59:01', expect: { ringing: null } }
    - { at: '06:59:02', do: shiftClock, minutes: 1 }
    - { at: '06:59:02', expect: { ringing: null } }
    - { at: '06:59:03', do: undo, alarm: work }
    - { at: '06:59:03', expect: { ringing: work } }

- name: a swiped alarm stays silent when another falls due
  alarms: { swiped: { time: '07:00' }, other: { time: '07:00' } }
  steps:
    - { at: '06:59:58', do: delete, alarm: swiped }
    - { at: '07:00:05', expect: { ringing: other, mornings: [{ name: other }] } }

- name: a queued tag alarm cannot be changed, dismissed or scanned
  alarms: { first: { time: '07:00' }, second: { time: '07:00', nfcRequired: true }, third: { time: '07:00' } }
  steps:
    - { at: '07:00:10', do: scan, tag: A }
    - { at: '07:00:11', do: dismiss, alarm: third }
    - { at: '07:00:12', do: delete, alarm: second }
    - {
        at: '07:00:13',
        expect: { message: 'Scan your tag first', phase: { first: ringing, second: queued, third: queued } },
      }

- name: a scan serves the ringing alarm if it takes the tag, and otherwise the earliest snooze that does
  alarms:
    long: { time: '07:00', nfcRequired: true, nfcTagId: A, snoozeMinutes: 20 }
    short: { time: '07:00', nfcRequired: true, nfcTagId: A }
    other: { time: '07:00', nfcRequired: true, nfcTagId: C }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:00:20', do: snooze }
    - { at: '07:00:30', do: scan, tag: A }
    - { at: '07:00:31', expect: { phase: { long: snoozed, short: null, other: ringing } } }

- name: the queue goes by due time before list order, and a snooze takes its turn in it
  alarms: { late: { time: '07:03' }, snoozed: { time: '07:00', snoozeMinutes: 2 }, loud: { time: '07:01' } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:05', do: dismiss }
    - { at: '07:05', expect: { ringing: snoozed, phase: { late: queued } } }

- name: a new timeout applies to later mornings only
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '07:01', do: setTimeout, minutes: 5 }
    - { at: '07:09:59', expect: { ringing: work } }

- name: a copy inherits no snooze
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:01', do: copy, alarm: work }
    - { at: '07:02', expect: { next: { 'work (copy)': null }, stats: { created: 2 } } }

- name: a test goes on when its alarm is moved, and does not keep a finished alarm on
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '06:10', do: test, alarm: work }
    - { at: '06:11', do: edit, alarm: work, set: { time: '06:30' } }
    - { at: '06:12', expect: { ringing: work } }
    - { at: '06:30:10', do: test, alarm: work }
    - { at: '06:30:11', do: dismiss }
    - { at: '06:30:12', expect: { alarms: { work: { enabled: false } } } }

- name: pausing a snoozed one-time alarm does not give it another morning
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:01', do: settings, set: { pausedUntil: '2027-01-13' } }
    - { at: '07:09:20', do: dismiss }
    - { at: '07:10', expect: { next: { work: null }, alarms: { work: { enabled: false } } } }

- name: a skipped morning that passed unnoticed does not hide the miss after it
  alarms: { work: { time: '07:00', days: [1, 2, 3] } }
  steps:
    - { at: '06:10', do: skip, alarm: work }
    - { at: '06:20', do: forceStop }
    - { at: '2027-01-12T09:00:00+01:00', expect: { mornings: [{ outcome: skipped }, { outcome: missed }] } }

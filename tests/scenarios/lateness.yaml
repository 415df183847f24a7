# What is noticed late: after a force stop, an outage or a jump of the clock.
- name: an alarm noticed just under the timeout late rings for a full timeout, and one noticed at the timeout is missed
  alarms: { lost: { time: '07:00' }, late: { time: '07:01' } }
  steps:
    - { at: '06:30', do: forceStop }
    - { at: '07:10', do: open }
    - {
        at: '07:10',
        expect: { ringing: late, mornings: [{ name: lost, cause: blocked }, { name: late, outcome: null }] },
      }
    - { at: '07:19:59', expect: { ringing: late } }
    - { at: '07:20', expect: { ringing: null, stats: { missed: 2 } } }

- name: a snooze noticed a whole timeout late is missed
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '07:00', do: snooze }
    - { at: '07:01', do: forceStop }
    - { at: '07:19', do: open }
    - {
        at: '07:19',
        expect:
          { ringing: null, mornings: [{ outcome: missed, cause: blocked }], alarms: { work: { enabled: false } } },
      }

- name: a snooze that fell due while the phone was off is missed, still rings, and is not counted again
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '07:00', do: snooze }
    - { at: '07:05', do: powerOff }
    - { at: '07:12', do: powerOn }
    - { at: '07:12:08', expect: { ringing: work, alerts: ['The phone was off'] } }
    - { at: '07:13', do: dismiss }
    - { at: '07:14', do: unlock }
    - { at: '07:14', expect: { stats: { missed: 1, dismissed: 0 } } }

- name: an outage that takes a snooze and the next mornings is one miss for that alarm
  alarms: { work: { time: '07:00', days: [1, 2, 3, 4] }, gym: { time: '09:00', days: [1, 2] } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:05', do: powerOff }
    - { at: '2027-01-13T12:00:00+01:00', do: powerOn }
    - { at: '2027-01-13T12:01:00+01:00', do: unlock }
    - at: '2027-01-13T12:02:00+01:00'
      expect:
        {
          mornings: [{ name: work, cause: 'off' }, { name: gym, cause: 'off' }],
          next: { work: '2027-01-14T07:00:00+01:00' },
        }

- name: a phone that is back on the dot has missed nothing
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '06:50', do: powerOff }
    - { at: '07:00', do: powerOn }
    - { at: '07:00', expect: { ringing: work, alerts: [] } }

- name: after days off, a morning that falls due just before the phone is back rings as part of the one miss
  alarms: { work: { time: '07:00', days: [1, 2, 3] } }
  steps:
    - { at: '06:50', do: powerOff }
    - { at: '2027-01-13T07:05:00+01:00', do: powerOn }
    - { at: '2027-01-13T07:05:08+01:00', expect: { ringing: work } }
    - { at: '2027-01-13T07:06:00+01:00', do: dismiss }
    - { at: '2027-01-13T07:07:00+01:00', do: unlock }
    - { at: '2027-01-13T07:07:00+01:00', expect: { stats: { missed: 1, dismissed: 0 } } }

- name: after days force-stopped, the latest morning rings and is counted for itself
  alarms: { work: { time: '07:00', days: [1, 2, 3] } }
  steps:
    - { at: '06:50', do: forceStop }
    - { at: '2027-01-13T07:05:00+01:00', do: open }
    - { at: '2027-01-13T07:06:00+01:00', do: dismiss }
    - { at: '2027-01-13T07:07:00+01:00', expect: { mornings: [{ cause: blocked }, { cause: button }] } }

- name: a ring has a full timeout after a restart, with the ramp where it would have been
  alarms: { work: { time: '07:00', rampEnabled: true, rampSeconds: 600 } }
  steps:
    - { at: '07:04', do: powerOff }
    - { at: '07:05', do: powerOn }
    - { at: '07:05', expect: { level: 40 } }
    - { at: '07:14:59', expect: { ringing: work } }
    - { at: '07:15', expect: { ringing: null, systemVolume: { alarm: 50 } } }

- name: a ring that runs out in a force stop takes its queue with it
  alarms: { first: { time: '07:00' }, second: { time: '07:00' } }
  steps:
    - { at: '07:01', do: forceStop }
    - { at: '07:10:08', do: open }
    - {
        at: '07:10:08',
        expect: { ringing: null, systemVolume: { alarm: 50 }, mornings: [{ cause: blocked }, { cause: blocked }] },
      }

- name: a ring that runs out in a short restart takes its queue with it
  alarms: { first: { time: '07:00' }, second: { time: '07:00' } }
  steps:
    - { at: '07:09:50', do: powerOff }
    - { at: '07:10:01', do: powerOn }
    - {
        at: '07:10:02',
        expect: { ringing: null, alerts: ['first, 07:00: The phone was off', 'second, 07:00: The phone was off'] },
      }

- name: a ring that runs out before the watchdog is back is an ordinary timeout
  alarms: { first: { time: '07:00' }, second: { time: '07:00' } }
  steps:
    - { at: '07:09:59', do: kill }
    - { at: '07:10:07', expect: { ringing: second, alerts: ['nobody answered'] } }

- name: a jump to three hours after an alarm rings it, and a minute more misses it
  alarms: { lost: { time: '06:59' }, rings: { time: '07:00' } }
  steps:
    - { at: '06:30', do: shiftClock, minutes: 210 }
    - { at: '06:30', expect: { ringing: rings, alerts: ['lost, 06:59: The clock jumped'] } }

- name: a trip east over an alarm rings it, and a trip back does not ring it a third time
  alarms: { work: { time: '07:00', days: [1, 2] } }
  steps:
    - { at: '06:30', do: setZone, zone: Europe/Athens }
    - { at: '06:30:01', expect: { ringing: work } }
    - { at: '06:31', do: dismiss }
    - { at: '07:00:01', expect: { ringing: null, next: { work: '2027-01-12T07:00:00+02:00' } } }

- name: a clock set back repeats an alarm only after three elapsed hours, even if it is switched off and on
  alarms: { work: { time: '07:00', days: [1, 2] } }
  steps:
    - { at: '07:00', do: dismiss }
    - { at: '07:10', do: shiftClock, minutes: -179 }
    - { at: '07:11', do: edit, alarm: work, set: { enabled: false } }
    - { at: '07:12', do: edit, alarm: work, set: { enabled: true } }
    - { at: '07:12', expect: { next: { work: '2027-01-12T07:00:00+01:00' } } }
    - { at: '07:13', do: shiftClock, minutes: -1 }
    - { at: '07:13', expect: { next: { work: '2027-01-11T07:00:00+01:00' } } }

- name: a daily alarm that a mistaken jump passed twice is armed again for the first of those mornings
  alarms: { work: { time: '07:00', days: [1, 2, 3] } }
  steps:
    - { at: '06:10', do: shiftClock, minutes: 720 }
    - { at: '06:11', do: shiftClock, minutes: 1440 }
    - { at: '06:11', expect: { stats: { missed: 2 } } }
    - { at: '06:12', do: shiftClock, minutes: -1440 }
    - { at: '06:12', expect: { stats: { missed: 1 }, next: { work: '2027-01-12T07:00:00+01:00' } } }
    - { at: '06:13', do: shiftClock, minutes: -720 }
    - { at: '06:13', expect: { stats: { missed: 0 }, mornings: [], next: { work: '2027-01-11T07:00:00+01:00' } } }

- name: a clock that was set back still rings the earlier morning when it moves on a little
  alarms: { work: { time: '07:00', days: [0, 1] } }
  steps:
    - { at: '06:10', do: shiftClock, minutes: -1440 }
    - { at: '06:11', do: shiftClock, minutes: 60 }
    - { at: '06:11', expect: { ringing: work } }

- name: the ramp and the speech take no notice of a clock change
  alarms: { work: { time: '07:00', rampEnabled: true, rampSeconds: 60, speakEnabled: true, speakIntervalSeconds: 20 } }
  steps:
    - { at: '07:00:10', do: shiftClock, minutes: -30 }
    - { at: '07:00:30', expect: { level: 40, spoken: ['It is 7:00', 'It is 6:30'] } }

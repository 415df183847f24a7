- name: a miss from a mistaken jump is taken back, even with the app closed by then
  alarms: { flight: { time: '07:00' } }
  steps:
    - { at: '06:10', do: shiftClock, minutes: 1440 }
    - { at: '06:10:30', expect: { stats: { missed: 1 }, alarms: { flight: { enabled: false } } } }
    - { at: '06:10:40', do: kill }
    - { at: '06:11', do: shiftClock, minutes: -1440 }
    - { at: '07:00:01', expect: { ringing: flight, stats: { missed: 0 }, alarms: { flight: { enabled: true } } } }
    - { at: '07:00:10', do: dismiss }
    - { at: '07:01', expect: { mornings: [{ outcome: dismissed }], alarms: { flight: { enabled: false } } } }

- name: a clock that is briefly a day behind neither misses nor costs the real alarm
  alarms: { flight: { time: '07:00' } }
  steps:
    - { at: '06:10', do: shiftClock, minutes: -1440 }
    - { at: '06:11', do: shiftClock, minutes: 1440 }
    - { at: '07:00:01', expect: { ringing: flight, stats: { missed: 0 } } }

- name: an alarm that a mistaken jump rang early rings again at its real time
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '06:30', do: shiftClock, minutes: 60 }
    - { at: '06:30:10', do: dismiss }
    - { at: '06:31', do: shiftClock, minutes: -60 }
    - { at: '07:00:01', expect: { ringing: work } }

- name: a jump of days misses once, and rings the morning that it has only just passed
  alarms: { daily: { time: '07:00', days: [0, 1, 2, 3, 4, 5, 6] } }
  steps:
    - { at: '06:30', do: shiftClock, minutes: 4380 }
    - { at: '06:30:01', expect: { ringing: daily, stats: { missed: 1 } } }

- name: a phone that starts up years in the past keeps its snooze and its alarms
  alarms: { work: { time: '07:00' }, later: { time: '08:00' } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:01', do: powerOff }
    - { at: '07:01:30', do: shiftClock, minutes: -5000000 }
    - { at: '07:02', do: powerOn }
    - { at: '07:03', do: shiftClock, minutes: 5000000 }
    - { at: '07:11:01', expect: { ringing: work } }
    - { at: '07:12', do: dismiss }
    - { at: '08:00:01', expect: { ringing: later, alerts: [] } }

- name: across the date line the same date is a new morning
  zone: Pacific/Auckland
  start: '2027-01-11T06:00:00+13:00'
  alarms: { monday: { time: '07:00', days: [1] } }
  steps:
    - { at: '07:00:10', do: dismiss }
    - { at: '18:00', do: setZone, zone: Pacific/Honolulu }
    - { at: '2027-01-11T07:00:01-10:00', expect: { ringing: monday } }

- name: a snooze keeps its length through a clock change and then a restart
  alarms: { work: { time: '07:00' } }
  steps:
    - { at: '07:00:10', do: snooze }
    - { at: '07:02', do: shiftClock, minutes: -45 }
    - { at: '07:03', do: powerOff }
    - { at: '07:04', do: powerOn }
    - { at: '07:09:09', expect: { ringing: null } }
    - { at: '07:09:11', expect: { ringing: work } }
    - { at: '07:09:20', do: dismiss }
    - { at: '07:45:01', expect: { ringing: null } }

- name: a jump that is taken back does not make the app forget that this morning has rung
  alarms: { work: { time: '07:00', days: [1, 2] } }
  steps:
    - { at: '07:00:10', do: dismiss }
    - { at: '07:10', do: shiftClock, minutes: 1440 }
    - { at: '07:10:10', do: dismiss }
    - { at: '07:11', do: shiftClock, minutes: -1470 }
    - { at: '07:30:01', expect: { ringing: null, next: { work: '2027-01-12T07:00:00+01:00' } } }

- name: a morning that has rung is not rung again by a clock that goes far back and then partly forward
  alarms: { work: { time: '07:00', days: [1, 2] } }
  steps:
    - { at: '07:00:10', do: dismiss }
    - { at: '07:30', do: shiftClock, minutes: -300 }
    - { at: '07:31', do: shiftClock, minutes: 280 }
    - { at: '07:31:01', expect: { ringing: null, alerts: [], next: { work: '2027-01-12T07:00:00+01:00' } } }

- name: an alarm remembers each time for which it has rung, and not only the last
  alarms: { work: { time: '07:00', days: [1, 2] } }
  steps:
    - { at: '07:00:10', do: edit, alarm: work, set: { time: '07:05' } }
    - { at: '07:05:10', do: edit, alarm: work, set: { time: '07:00' } }
    - { at: '07:10', do: shiftClock, minutes: -30 }
    - { at: '07:30:01', expect: { ringing: null, stats: { dismissed: 2 } } }

- name: a dated alarm that is switched on for a time that has just rung goes off again, and stays off
  alarms: { flight: { time: '07:00', date: '2027-01-11' } }
  steps:
    - { at: '07:00:10', do: dismiss }
    - { at: '07:01', do: shiftClock, minutes: -5 }
    - { at: '07:02', do: edit, alarm: flight, set: { enabled: true } }
    - { at: '07:03', do: setZone, zone: Pacific/Honolulu }
    - { at: '07:04', expect: { alarms: { flight: { enabled: false } }, next: { flight: null } } }

- name: a clock that is set back twice and put right in two steps misses nothing
  alarms: { flight: { time: '07:00' } }
  steps:
    - { at: '06:10', do: shiftClock, minutes: -1440 }
    - { at: '06:11', do: shiftClock, minutes: -1440 }
    - { at: '06:12', do: shiftClock, minutes: 1440 }
    - { at: '06:12:01', expect: { stats: { missed: 0 }, next: { flight: '2027-01-10T07:00:00+01:00' } } }
    - { at: '06:13', do: shiftClock, minutes: 1440 }
    - { at: '07:00:01', expect: { ringing: flight, stats: { missed: 0 } } }

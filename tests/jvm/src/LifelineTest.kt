package app.nfcalarmclock.host.core

import java.io.File
import java.util.concurrent.TimeoutException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

private const val THROWS = "throw new Error('broken')"

class LifelineTest {
    private val phone = FakePhone()

    /** The shipped script, with [fault] run before each event. */
    private fun faulty(fault: String) = """
        $SHIPPED_SCRIPT
        var real = openEngine;
        openEngine = function (plan, state, offsetAt) {
          var session = real(plan, state, offsetAt), handle = session.handle;
          session.handle = function (event, readings) { $fault; return handle(event, readings); };
          return session;
        };
    """

    private fun assertRingsAndStops() = with(phone) {
        assertTrue(sounding)
        assertEquals(json("""{"kind":"tone","tone":"pulse"}"""), last("play")?.get("source"))
        assertEquals(5, last("setVolume")?.get("step")?.asInt)
        assertEquals(Notice.LIFELINE_ID, shown.single()["id"].asString)
        assertNull(send(shown.single()["actions"].asJsonArray.single()["event"].toString()))
        assertStopped()
        assertEquals(2, last("setVolume")?.get("step")?.asInt)
    }

    private fun assertStopped() = with(phone) {
        assertFalse(sounding)
        assertEquals(emptyList(), shown)
        assertEquals(false, last("vibrate")?.get("on")?.asBoolean)
        assertEquals(objectOf("type" to "stayAwake", "on" to false), effects.last())
        assertEquals(DUE + DAY, armed(Slot.RING))
        assertNull(tick)
    }

    @Test
    fun `however the engine throws, the alarm is armed at boot, rings when due, and can be stopped`() {
        val lifeline = File(phone.folder, "lifeline").readBytes()
        for (script in listOf("", "not a script", THROWS, faulty(THROWS), faulty("(function f() { f(); })()"))) {
            File(phone.folder, "lifeline").writeBytes(lifeline)
            phone.start(script)
            phone.wake(DUE - HOUR, mayRing = false)
            assertEquals(DUE, phone.armed(Slot.RING))
            assertFalse(phone.sounding)
            phone.wake(DUE)
            assertRingsAndStops()
        }
    }

    @Test
    fun `an engine that hangs is given up and its thread ends, at boot and when due`() = with(phone) {
        val others = engineThreads()
        start("for (;;) try { for (;;); } catch (error) {}", Patience(300, 300))
        wake(mayRing = false)
        assertEquals(DUE, armed(Slot.RING))
        wake(DUE)
        assertEquals(2, reports.count { it is TimeoutException })
        assertRingsAndStops()
        for (thread in engineThreads() - others) thread.join(MINUTE)
        assertEquals(emptySet(), engineThreads() - others)
    }

    private fun engineThreads() = Thread.getAllStackTraces().keys.filter { it.name == "alarm-engine" }.toSet()

    @Test
    fun `an engine that fails in the middle of a ring leaves one that can be stopped`() = with(phone) {
        start(faulty("if (event.type === 'tick') $THROWS"))
        wake(DUE)
        runTicks(DUE + 1000)
        assertRingsAndStops()
    }

    @Test
    fun `a ring that the engine began goes on in a process whose engine fails`() = with(phone) {
        wake(DUE)
        start(THROWS)
        wake(DUE + 7000)
        assertRingsAndStops()
    }

    @Test
    fun `a boot receiver that finds a ring due arms it for now`() = with(phone) {
        start(THROWS)
        wake(DUE + MINUTE, mayRing = false)
        assertFalse(sounding)
        assertEquals(DUE + MINUTE, armed(Slot.RING))
    }

    @Test
    fun `an instant that is long past does not ring`() = with(phone) {
        start(THROWS)
        wake(DUE + Lifeline.LATEST_MS)
        assertFalse(sounding)
        assertEquals(DUE + DAY, armed(Slot.RING))
    }

    @Test
    fun `unanswered, it keeps the watchdog ahead, refuses the app, and ends by itself as missed`() = with(phone) {
        start(THROWS)
        wake(DUE)
        runTicks(DUE + Lifeline.LENGTH_MS - 2000)
        assertEquals(now + 7000, armed(Slot.WATCHDOG))
        assertNotNull(send(laterPlan()))
        assertTrue(sounding)
        runTicks(DUE + Lifeline.LENGTH_MS)
        assertStopped()
        assertEquals("missed", last("alert")?.get("kind")?.asString)
    }

    @Test
    fun `it comes back after a kill, but not after a Dismiss that found the process dead`() = with(phone) {
        repeat(2) {
            start(THROWS)
            wake(DUE + it * 7000)
            assertTrue(sounding)
        }
        start(THROWS)
        send(Lifeline.DISMISS)
        assertStopped()
        start(THROWS)
        wake(DUE + MINUTE)
        assertFalse(sounding)
    }

    @Test
    fun `with its own file lost too, it disarms nothing and rings when an armed slot fires`() = with(phone) {
        File(folder, "lifeline").delete()
        start(THROWS)
        wake(mayRing = false)
        assertEquals(emptyList(), effects)
        wake(DUE)
        assertTrue(sounding)
    }

    @Test
    fun `it rings even if the readings and other effects fail`() = with(phone) {
        wake(DUE)
        forget()
        broken.addAll(listOf("read", "arm", "setVolume", "stayAwake"))
        dispatch(HostEvent.Tick)
        assertTrue(sounding)
    }

    @Test
    fun `an engine that failed once is back for the next alarm, tag and all`() = with(phone) {
        start(faulty("if (readings.now < $DUE) $THROWS"))
        wake(mayRing = false)
        wake(DUE)
        assertEquals(1, reports.size)
        assertTrue(sounding && shown.single()["needsTag"].asBoolean)
    }
}

package app.nfcalarmclock.host.core

import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNotNull
import kotlin.test.assertNull
import kotlin.test.assertTrue

class HostTest {
    private val phone = FakePhone()

    @Test
    fun `a plan is saved, then armed, then reported, and only then does its sender hear back`() = with(phone) {
        wake(mayRing = false)
        forget()
        host.onStatus = { log.add("status ${json(it)["planStamp"].asString}") }
        host.send(laterPlan()) { log.add("done $it") }
        runTasks()
        val expected = listOf("write plan", "write state", "write lifeline", "arm", "status later", "done null")
        assertEquals(expected, log.distinct())
        assertEquals(DUE + HOUR, armed(Slot.RING))
    }

    @Test
    fun `nothing is written when nothing changes`() = with(phone) {
        wake(mayRing = false)
        assertEquals(emptyList(), log.filter { it.startsWith("write") })
        wake(DUE)
        dispatch(HostEvent.SoundStarted(checkNotNull(last("play"))["token"].asInt))
        forget()
        runTicks(DUE + MINUTE)
        assertEquals(setOf("arm", "setGain", "tick", "setVolume"), log.toSet())
    }

    @Test
    fun `a slow start does not count against the time that the chosen sound has to begin`() = with(phone) {
        start {
            Thread.sleep(300)
            now += 4000
        }
        wake(DUE)
        wake()
        assertEquals(json("""{"kind":"tone","tone":"dawn"}"""), effects.single { it.type == "play" }["source"])
        assertEquals(now + 7000, armed(Slot.WATCHDOG))
    }

    @Test
    fun `a script that loads too slowly for a broadcast is still waited for when a ring is due`() = with(phone) {
        start(patience = Patience(1, MINUTE)) { Thread.sleep(300) }
        wake(DUE)
        assertEquals("Früh ⏰", shown.single()["title"].asString)
    }

    @Test
    fun `a tag ends the ring, and done waits for the confirmation that follows`() = with(phone) {
        wake(DUE)
        var owedWhenDone = -1
        host.dispatch(HostEvent.Tag("04A1B2C3D4E5F6")) { owedWhenDone = saved(Saved.STATE)["owed"].asJsonArray.size() }
        runTasks()
        assertFalse(sounding)
        assertEquals(0, owedWhenDone)
    }

    @Test
    fun `a notice's action goes back to the engine as it came`() = with(phone) {
        wake(DUE)
        assertEquals("Früh ⏰", shown.single()["title"].asString)
        assertNull(send(shown.single()["actions"].asJsonArray[0]["event"].toString()))
        assertEquals(DUE + 9 * MINUTE, armed(Slot.RING))
    }

    @Test
    fun `a player that throws is answered for, and the other effects go on`() = with(phone) {
        broken.add("play")
        wake(DUE)
        assertTrue(log.count { it == "play" } > 1, "The engine tries another tone")
        assertEquals(true, last("vibrate")?.get("on")?.asBoolean)
    }

    @Test
    fun `a plan that cannot be armed fails`() = with(phone) {
        broken.add("arm")
        assertTrue(send(laterPlan()) is IllegalStateException)
    }

    @Test
    fun `a listener that throws does not stop the host`() = with(phone) {
        host.onStatus = { error("The app has gone") }
        wake(DUE)
        assertEquals("Früh ⏰", shown.single()["title"].asString)
        assertTrue(sounding)
    }

    @Test
    fun `an event that is not JSON fails, and the next one works`() = with(phone) {
        assertNotNull(send("{"))
        assertEquals(DUE, armed(Slot.RING))
        assertNull(send(laterPlan()))
        assertEquals(DUE + HOUR, armed(Slot.RING))
    }

    @Test
    fun `the script cannot reach Java`() = with(phone) {
        start("if (typeof java + typeof Packages !== 'undefinedundefined') throw new Error();$SHIPPED_SCRIPT")
        wake(DUE)
        assertEquals(emptyList(), reports)
    }
}

package app.nfcalarmclock.host.core

import java.io.File
import java.io.IOException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertTrue

class FilesTest {
    private val damages: Map<String, (ByteArray) -> ByteArray> = mapOf(
        "emptied" to { ByteArray(0) },
        "cut in half" to { it.copyOf(it.size / 2) },
        "zeroed" to { ByteArray(it.size) },
        "still JSON" to { String(it).replace("occurrences", "occurrenceZ").replace("alarms", "alarmZ").toByteArray() },
    )

    @Test
    fun `a write cut off half way leaves the old file whole, and does not spoil the next write`() = with(FakePhone()) {
        val state = File(folder, "state").readBytes()
        File(folder, "state.new").writeBytes(state.copyOf(state.size / 2))
        val journal = saved(Saved.STATE)["journal"]["id"]
        wake(DUE)
        assertTrue(sounding)
        assertEquals(emptyList(), reports)
        assertEquals(journal, saved(Saved.STATE)["journal"]["id"])
        assertEquals(setOf("plan", "state", "lifeline"), folder.list()?.toSet())
    }

    @Test
    fun `a write never touches the file until its draft is whole`() = with(FakePhone()) {
        val before = saved(Saved.STATE)
        File(folder, "state.new").mkdir()
        assertFailsWith<IOException> { FolderDisk(folder).write(Saved.STATE, "{}") }
        assertEquals(before, saved(Saved.STATE))
    }

    @Test
    fun `a process that died between the plan and the state follows the new plan`() = with(FakePhone()) {
        FolderDisk(folder).write(Saved.PLAN, json(laterPlan())["plan"].toString())
        wake(mayRing = false)
        assertEquals(DUE + HOUR, armed(Slot.RING))
    }

    @Test
    fun `with a damaged state the engine still rings, and still asks for the tag`() {
        for ((name, damage) in damages) {
            with(FakePhone()) {
                File(folder, "state").run { writeBytes(damage(readBytes())) }
                wake(DUE)
                assertTrue(sounding && shown.single()["needsTag"].asBoolean, name)
                assertTrue(reports.single() is IOException, name)
                assertEquals(1, saved(Saved.STATE)["occurrences"].asJsonArray.size(), name)
            }
        }
    }

    @Test
    fun `with a damaged plan the engine still rings`() {
        for ((name, damage) in damages) {
            with(FakePhone()) {
                File(folder, "plan").run { writeBytes(damage(readBytes())) }
                wake(DUE)
                assertTrue(sounding, name)
                assertEquals("Früh ⏰", shown.single()["title"].asString, name)
            }
        }
    }

    @Test
    fun `a lost lifeline is written again by the next process`() = with(FakePhone()) {
        File(folder, "lifeline").writeText("")
        wake(mayRing = false)
        assertEquals((0..6).joinToString(" ") { "${DUE + it * DAY}" }, FolderDisk(folder).read(Saved.LIFELINE))
    }

    @Test
    fun `a full disk does not stop a ring, and the write is made once there is room`() = with(FakePhone()) {
        diskFull = true
        wake(DUE)
        runTicks(DUE + 1000)
        assertTrue(sounding)
        assertEquals(1, reports.size)
        diskFull = false
        runTicks(DUE + 1250)
        assertEquals("ringing", saved(Saved.STATE)["occurrences"].asJsonArray[0]["phase"].asString)
    }

    @Test
    fun `a plan that cannot be saved is armed all the same, and its sender is told`() = with(FakePhone()) {
        diskFull = true
        assertTrue(send(laterPlan()) is IOException)
        assertEquals(DUE + HOUR, armed(Slot.RING))
    }
}

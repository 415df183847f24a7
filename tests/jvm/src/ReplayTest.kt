package app.nfcalarmclock.host.core

import com.google.gson.JsonElement
import com.google.gson.JsonObject
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertTrue

class ReplayTest {
    @Test
    fun `every scenario gives the same effects, files and statuses as in Node`() {
        val steps = input("scenarios.jsonl").useLines { lines -> lines.sumOf { Replay(json(it)).run() } }
        assertTrue(steps > 1000, "Only $steps events were recorded")
    }

    @Test
    fun `every wake time arms the same instants as in Node`() {
        assertTrue(Replay(json(input("wake-times.jsonl").readText())).run() > 2 * 2000)
    }

    @Test
    fun `a script that arms a millisecond late fails the replay`() {
        val late = """
            var real = openEngine;
            openEngine = function (plan, state, offsetAt) {
              return real(plan, state, function (instant) { return offsetAt(instant) - 1; });
            };
        """
        assertFailsWith<AssertionError> {
            Replay(json(input("wake-times.jsonl").readText()), SHIPPED_SCRIPT + late).run()
        }
    }
}

/** Gives the real host the events of one of inputs/Life.ts's lives, and compares all that comes out. */
private class Replay(private val life: JsonElement, script: String = SHIPPED_SCRIPT) : Recorder(), Disk {
    private val steps = life["steps"].asJsonArray.map { it.asJsonObject }
    private val host = Host(this, this, this, { script }, seed = { readings["seed"].asInt })
    private val writes = ArrayList<Pair<String, JsonElement>>()
    private var taken = 0
    private val readings: JsonElement get() = steps[taken - 1]["readings"]

    override fun read(): Readings = readingsOf(steps[taken++]["readings"])

    override fun offsetAt(instant: Long): Int = life["offsets"][readings["zone"].asString]["$instant"].asInt

    override fun read(file: Saved): String? = life.asJsonObject.get(file.wireName)?.asString

    override fun write(file: Saved, text: String) {
        if (file != Saved.LIFELINE) writes.add(file.wireName to json(text))
    }

    /** Returns how many events it replayed. */
    fun run(): Int {
        var status: JsonElement? = null
        host.onStatus = { status = json(it) }
        val saved = hashMapOf("plan" to read(Saved.PLAN), "state" to read(Saved.STATE))
        while (taken < steps.size) {
            val event = steps[taken]["event"]
            val where = "${life["name"]}, event $taken, $event"
            // The host sends `confirmed` by itself.
            val group = listOf(steps[taken]) + steps.subList(taken + 1, steps.size).takeWhile(::isConfirmation)
            val end = taken + group.size
            hostEventOf(event)?.let { host.dispatch(it) } ?: host.send(event.toString()) {}
            runTasks()

            reports.firstOrNull()?.let { throw AssertionError(where, it) }
            assertEquals(end, taken, where)
            assertEquals(group.flatMap { it["effects"].asJsonArray }.filter { it.type != "confirm" }, effects, where)
            assertEquals(group.flatMap { changedFiles(it, saved) }, writes, where)
            assertEquals(group.mapNotNull { it.get("status") }.lastOrNull(), status, where)
            effects.clear()
            writes.clear()
            status = null
        }
        return steps.size
    }

    private fun isConfirmation(step: JsonObject) = step["event"].type == "confirmed"

    private fun changedFiles(step: JsonObject, saved: MutableMap<String, String?>) =
        listOf("plan", "state").mapNotNull { name ->
            step.get(name)?.asString?.takeIf { saved.put(name, it) != it }?.let { name to json(it) }
        }
}

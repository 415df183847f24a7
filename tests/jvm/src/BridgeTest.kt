package app.nfcalarmclock.host.core

import com.google.gson.JsonElement
import kotlin.test.Test
import kotlin.test.assertEquals

/** Holds the Kotlin against values that inputs/samples.ts made from the engine's types. */
class BridgeTest {
    private val samples = json(input("samples.json").readText())
    private val effects = samples["effects"].asJsonArray.filter { it.type != "confirm" }

    @Test
    fun `every effect reaches the device with every field`() {
        val phone = FakePhone()
        phone.start(
            """
            var effects = ${gson.toJson(effects)};
            effects.forEach(function (effect) {
              (effect.notices || []).forEach(function (notice) {
                notice.actions.forEach(function (action) { action.event = JSON.stringify(action.event); });
              });
            });
            function openEngine() {
              return { handle: function () { return { effects: effects, type: 'tick', statusChanged: false }; } };
            }
            """,
        )
        phone.dispatch(HostEvent.Tick)
        assertEquals(emptyList(), phone.reports)
        assertEquals<List<JsonElement>>(effects, phone.effects)
    }

    @Test
    fun `the device has no method that the engine never asks for`() {
        val methods = Device::class.java.methods.map { it.name }.toSet() - setOf("read", "offsetAt", "report")
        assertEquals(effects.map { it.type }.toSet() - "tick", methods)
    }

    @Test
    fun `both sides have the same host events, with the same fields`() {
        val events = samples["events"].asJsonArray
        assertEquals(events.map { it.type }.toSet(), HOST_EVENTS.keys)
        for (event in events) assertEquals(event, gson.toJsonTree(hostEventOf(event)?.toWire()))
    }

    @Test
    fun `both sides have the same readings`() {
        for (readings in samples["readings"].asJsonArray) {
            assertEquals(readings, gson.toJsonTree(readingsOf(readings).toWire(readings["seed"].asInt)))
        }
    }

    @Test
    fun `Kotlin has no choice that the engine lacks`() {
        val choices = listOf(
            Slot.entries,
            Channel.entries,
            Tone.entries,
            Sound.Type.entries,
            Notice.Kind.entries,
            Alert.Kind.entries,
            Feedback.Kind.entries,
            Health.Nfc.entries,
        ).flatten()
        val known = samples.toString()
        assertEquals(emptyList(), choices.filter { ":\"${it.wireName}\"" !in known })
    }
}

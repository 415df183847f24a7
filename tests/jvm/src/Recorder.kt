package app.nfcalarmclock.host.core

import com.google.gson.JsonObject

/** A device and a worker that write down what they are asked, in the engine's own form. Nothing runs by itself. */
abstract class Recorder : Device, Worker {
    val effects = ArrayList<JsonObject>()
    val reports = ArrayList<Throwable>()
    private val tasks = ArrayDeque<Runnable>()

    /** The pending tick, and its delay. */
    var tick: Pair<Long, Runnable>? = null

    fun runTasks() {
        while (tasks.isNotEmpty()) tasks.removeFirst().run()
    }

    open fun record(effect: JsonObject) {
        effects.add(effect)
    }

    private fun record(type: String, vararg fields: Pair<String, Any?>) = record(objectOf("type" to type, *fields))

    private fun recordFlat(type: String, value: Any) =
        record(gson.toJsonTree(value).asJsonObject.apply { addProperty("type", type) })

    override fun post(delayMs: Long, task: Runnable) {
        if (delayMs == 0L) return tasks.addLast(task)
        check(tick == null) { "Two ticks are pending" }
        tick = delayMs to task
        record("tick", "afterMs" to delayMs)
    }

    override fun cancel(task: Runnable) {
        if (tick?.second === task) tick = null
    }

    override fun report(what: String, error: Throwable) {
        reports.add(error)
    }

    override fun arm(slot: Slot, at: Long?) = record("arm", "slot" to slot, "at" to at)

    override fun stayAwake(on: Boolean) = record("stayAwake", "on" to on)

    override fun setVolume(channel: Channel, step: Int) = record("setVolume", "channel" to channel, "step" to step)

    override fun play(token: Int, source: Source, channel: Channel, gain: Double, loop: Boolean) {
        val named = when (source) {
            is Source.Bundled -> objectOf("kind" to "tone", "tone" to source.tone)
            is Source.Track -> objectOf("kind" to "track", "ref" to source.ref)
        }
        record("play", "token" to token, "source" to named, "channel" to channel, "gain" to gain, "loop" to loop)
    }

    override fun setGain(gain: Double) = record("setGain", "gain" to gain)

    override fun beep() = record("beep")

    override fun silence() = record("silence")

    override fun listFolder(token: Int, ref: String) = record("listFolder", "token" to token, "ref" to ref)

    override fun speak(token: Int, text: String, channel: Channel, gain: Double) =
        record("speak", "token" to token, "text" to text, "channel" to channel, "gain" to gain)

    override fun vibrate(on: Boolean) = record("vibrate", "on" to on)

    override fun notices(notices: List<Notice>) = record("notices", "notices" to notices)

    override fun alert(alert: Alert) = recordFlat("alert", alert)

    override fun reader(on: Boolean) = record("reader", "on" to on)

    override fun feedback(feedback: Feedback) = recordFlat("feedback", feedback)

    override fun inspect(sound: Sound) = record("inspect", "sound" to sound)
}

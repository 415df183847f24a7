package app.nfcalarmclock.host.core

import com.google.gson.JsonElement
import com.google.gson.JsonObject
import java.io.File
import java.io.IOException
import java.nio.file.Files

/** When the daily alarm of inputs/plans.ts rings. */
const val DUE = 1_799_650_800_000L
const val MINUTE = 60_000L
const val HOUR = 60 * MINUTE
const val DAY = 24 * HOUR

fun readingsAt(now: Long, mayRing: Boolean) = Readings(
    now = now,
    uptime = now,
    bootId = "1",
    zone = "UTC",
    hour24 = true,
    mayRing = mayRing,
    inCall = false,
    volumes = Channel.entries.associateWith { SystemVolume(2, 0, 7) },
    blocked = emptyList(),
)

/** A phone with a manual clock and real files, on which the daily alarm was set an hour ago. */
internal class FakePhone : Recorder() {
    val folder: File = Files.createTempDirectory(input("").toPath(), "phone").toFile()
    var now = DUE - HOUR
    var diskFull = false

    /** Effects, or "read", that throw. */
    val broken = HashSet<String>()

    /** The files that were written and the types of the effects, in order. */
    val log = ArrayList<String>()
    lateinit var host: Host
    private var mayRing = false
    private val files = FolderDisk(folder)

    init {
        val daily = json(input("daily.json").readText())
        for (file in listOf(Saved.PLAN, Saved.STATE)) files.write(file, daily[file.wireName].asString)
        start()
        wake(mayRing = false)
        start()
    }

    /** A new process. */
    fun start(script: String = SHIPPED_SCRIPT, patience: Patience = Patience(MINUTE, MINUTE), load: () -> Unit = {}) {
        val disk = object : Disk by files {
            override fun write(file: Saved, text: String) {
                if (diskFull) throw IOException("No space left on device")
                files.write(file, text)
                log.add("write ${file.wireName}")
            }
        }
        host = Host(this, this, disk, { script.also { load() } }, patience)
        tick = null
        forget()
    }

    fun forget() = listOf(effects, reports, log).forEach { it.clear() }

    fun dispatch(event: HostEvent) {
        var done = 0
        host.dispatch(event) { done++ }
        runTasks()
        check(done == 1)
    }

    fun wake(at: Long = now, mayRing: Boolean = true) {
        now = at
        this.mayRing = mayRing
        dispatch(HostEvent.Woke)
    }

    /** Returns the failure. */
    fun send(event: String): Throwable? {
        val results = ArrayList<Throwable?>()
        host.send(event) { results.add(it) }
        runTasks()
        return results.single()
    }

    fun runTicks(until: Long) {
        while (true) {
            val (delay, task) = tick?.takeIf { now + it.first <= until } ?: break
            tick = null
            now += delay
            task.run()
            runTasks()
        }
        now = until
    }

    fun saved(file: Saved): JsonElement = json(checkNotNull(files.read(file)))

    /** The plan in force, with its alarm an hour later. */
    fun laterPlan(): String {
        val plan = saved(Saved.PLAN).asJsonObject.apply { addProperty("stamp", "later") }
        with(plan["alarms"].asJsonArray[0].asJsonObject) {
            addProperty("hour", 8)
            addProperty("revision", 2)
        }
        return objectOf("type" to "plan", "plan" to plan).toString()
    }

    fun last(type: String): JsonObject? = effects.lastOrNull { it.type == type }

    fun armed(slot: Slot): Long? = effects.lastOrNull { it.type == "arm" && it["slot"].asString == slot.wireName }
        ?.get("at")?.takeUnless { it.isJsonNull }?.asLong

    val sounding: Boolean get() = effects.lastOrNull { it.type == "play" || it.type == "silence" }?.type == "play"

    val shown: List<JsonElement> get() = last("notices")?.get("notices")?.asJsonArray?.toList().orEmpty()

    override fun read(): Readings {
        check("read" !in broken)
        return readingsAt(now, mayRing)
    }

    override fun offsetAt(instant: Long): Int = 0

    override fun record(effect: JsonObject) {
        log.add(effect.type)
        check(effect.type !in broken)
        super.record(effect)
    }
}

package app.nfcalarmclock.host.core

import com.google.gson.Gson
import com.google.gson.GsonBuilder
import com.google.gson.JsonDeserializer
import com.google.gson.JsonElement
import com.google.gson.JsonObject
import com.google.gson.JsonParser
import com.google.gson.JsonPrimitive
import com.google.gson.JsonSerializer
import java.io.File

/** What run.ts made. */
fun input(name: String) = File("target", name)

val SHIPPED_SCRIPT: String by lazy { input("engine.js").readText() }

fun json(text: String): JsonElement = JsonParser.parseString(text)

operator fun JsonElement.get(key: String): JsonElement = checkNotNull(asJsonObject.get(key)) { "No $key in $this" }

val JsonElement.type: String get() = this["type"].asString

/** Goes by reflection, so that the tests share no field names with the code that they test. */
val gson: Gson = GsonBuilder()
    .serializeNulls()
    .registerTypeHierarchyAdapter(Enum::class.java, JsonSerializer<Enum<*>> { it, _, _ -> JsonPrimitive(it.wireName) })
    .registerTypeHierarchyAdapter(
        Enum::class.java,
        JsonDeserializer { name, type, _ ->
            (type as Class<*>).enumConstants.single { (it as Enum<*>).wireName == name.asString }
        },
    )
    .registerTypeAdapter(
        NoticeAction::class.java,
        JsonSerializer<NoticeAction> { it, _, _ -> objectOf("label" to it.label, "event" to json(it.event)) },
    )
    .create()

fun objectOf(vararg fields: Pair<String, Any?>): JsonObject = gson.toJsonTree(mapOf(*fields)).asJsonObject

val HOST_EVENTS: Map<String, Class<*>> =
    HostEvent::class.java.declaredClasses.associateBy { it.simpleName.replaceFirstChar(Char::lowercase) }

/** Null for an event that only the app sends. */
fun hostEventOf(event: JsonElement): HostEvent? = HOST_EVENTS[event.type]?.let { gson.fromJson(event, it) as HostEvent }

fun readingsOf(readings: JsonElement): Readings = gson.fromJson(readings, Readings::class.java)

package __PACKAGE__

import android.app.AlarmManager
import android.app.PendingIntent
import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import android.os.Build
import com.reactnativeandroidwidget.RNWidgetJsCommunication
import java.util.Calendar

/** Redraws the widget at local midnight and after a time, zone, boot or app-update broadcast. */
class WidgetRefreshReceiver : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    scheduleNextMidnight(context)
    RNWidgetJsCommunication.requestWidgetUpdate(context, "__WIDGET_NAME__")
  }

  companion object {
    /** Replaces any earlier alarm, because the PendingIntent is always the same. */
    fun scheduleNextMidnight(context: Context) {
      val midnight = Calendar.getInstance().apply {
        add(Calendar.DAY_OF_YEAR, 1)
        set(Calendar.HOUR_OF_DAY, 0)
        set(Calendar.MINUTE, 0)
        set(Calendar.SECOND, 1)
      }.timeInMillis
      val intent = Intent(context, WidgetRefreshReceiver::class.java)
      val operation = PendingIntent.getBroadcast(context, 0, intent, PendingIntent.FLAG_IMMUTABLE)
      val alarmManager = context.getSystemService(Context.ALARM_SERVICE) as AlarmManager

      if (Build.VERSION.SDK_INT < Build.VERSION_CODES.S || alarmManager.canScheduleExactAlarms()) {
        alarmManager.setExactAndAllowWhileIdle(AlarmManager.RTC_WAKEUP, midnight, operation)
      } else {
        alarmManager.setAndAllowWhileIdle(AlarmManager.RTC_WAKEUP, midnight, operation)
      }
    }
  }
}

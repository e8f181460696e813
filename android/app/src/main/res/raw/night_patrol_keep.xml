<!-- JavaScript loads these by name, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/sos_alarm,@drawable/ic_notification" />

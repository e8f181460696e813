<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="@color/accent_dark"
        android:startColor="@color/accent_light" />
</shape>

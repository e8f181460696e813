<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:pathData="M36 15c4 3.5 9.5 5.5 15 5.5V37c0 10-6.5 16-15 19.5C27.5 53 21 47 21 37V20.5c5.5 0 11-2 15-5.5Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M35 28a8 8 0 1 0 9 9 6.5 6.5 0 0 1-9-9Z" />
    </group>
</vector>

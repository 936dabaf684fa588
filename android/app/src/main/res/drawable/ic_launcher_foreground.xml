<!-- The paths of src/assets/appIcon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="30">
        <path android:pathData="M46,0V33M46,70V108" android:strokeColor="#FF5CC8" android:strokeWidth="4.5" android:strokeLineCap="round" />
        <path android:pathData="M58,54h0.5M64,54h0.5" android:strokeColor="#9CC3FF" android:strokeWidth="2.6" android:strokeLineCap="round" />
        <path android:pathData="M74,49.5a4.5,4.5 0,1 0,0 9a4.5,4.5 0,1 0,0 -9z" android:strokeColor="#9CC3FF" android:strokeWidth="2.8" />
        <path android:pathData="M46,40L56,65L46,60L36,65z" android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineJoin="round" />
    </group>
</vector>
